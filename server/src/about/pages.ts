import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { PAGE_TEXTS } from './page-texts';
import type { AboutOptions } from './settings';

/** The pages share the app's origin, and with it the stored sign-in, so they may run no script. */
const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  styleSrc: ["'unsafe-inline'"],
  imgSrc: ['data:'],
};

const layOut = (title: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} · Lookbook</title>
<style>
body { max-width: 38rem; margin: 2rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui, sans-serif }
h2 { margin-top: 2rem; font-size: 1.125rem }
li { margin: 0.5rem 0 }
a { color: inherit }
</style>
<main>
<a href="/">Personal Style Lookbook</a>
<h1>${title}</h1>${body}
</main>
</html>`;

const ownPage = (dataDir: string, name: string) =>
  readFile(join(dataDir, 'pages', `${name}.html`), 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });

/** Each page is the operator's link, or else their file, or else the built-in text. */
export async function registerPages(app: FastifyInstance, dataDir: string, options: AboutOptions) {
  const { supportEmail, privacyUrl: privacy, termsUrl: terms, supportUrl: support } = options;
  const links: Record<string, string | undefined> = { privacy, terms, support };
  const contact = supportEmail
    ? `Write to the operator at <a href="mailto:${supportEmail}">${supportEmail}</a>.`
    : "To reach the operator, ask whoever gave you this server's address.";
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  });
  for (const [name, { title, body }] of Object.entries(PAGE_TEXTS)) {
    app.get(`/${name}`, async (_request, reply) => {
      const link = links[name];
      if (link) return reply.redirect(link);
      const page = (await ownPage(dataDir, name)) ?? layOut(title, body(contact));
      return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
    });
  }
}
