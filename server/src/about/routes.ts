import { aboutSchema, proofRequestSchema, proofSchema } from '@lookbook/core/api/about';
import { PUBLIC, type Routes } from '../http/routes';
import { proveServer } from './proof';

export const aboutRoutes: Routes = (api, context, options) => {
  const { publicUrl } = options;

  api.get(
    '/about',
    {
      config: PUBLIC,
      schema: {
        summary: "The server's pages, and who may sign up",
        response: { 200: aboutSchema },
      },
    },
    ({ protocol, host }) => {
      const own = publicUrl ?? `${protocol}://${host}`;
      return {
        privacyUrl: options.privacyUrl ?? `${own}/privacy`,
        termsUrl: options.termsUrl ?? `${own}/terms`,
        supportUrl: options.supportUrl ?? `${own}/support`,
        signUp: context.policy.signUp ?? 'open',
      };
    },
  );

  api.post(
    '/auth/proof',
    {
      config: PUBLIC,
      schema: {
        summary: 'Show, before it is sent a token, that this server issued it',
        body: proofRequestSchema,
        response: { 200: proofSchema },
      },
    },
    ({ body, socket }) => proveServer(context.db, body, socket, publicUrl),
  );
};
