import { serverAnswers } from '#/api/server';
import { needsHttps } from '#/device/system/server-address';
import { t } from '#/translations';

const ADDRESS = /^(?:(https?):\/\/)?(\[[\da-f:.]+\]|[^\s/:?#@[\]]+)(:\d{1,5})?(\/[^\s?#]*)?$/i;
const LOCAL_HOST =
  /^(localhost|.+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})$/;

/**
 * A server's base URL from its address as people type or paste it, or null. Without a scheme it
 * is HTTPS, except on a home network, where a server has no certificate.
 */
export function serverUrlFrom(typed: string): string | null {
  const [, scheme, name, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!name) return null;
  const host = name.toLowerCase();
  const protocol = scheme?.toLowerCase() ?? (LOCAL_HOST.test(host) ? 'http' : 'https');
  return `${protocol}://${host}${port}${path.replace(/(\/api\/v1)?\/*$/, '')}`;
}

/** The base URL of the server that answers at a typed address, or what to tell the user. */
export async function findServer(typed: string): Promise<{ url: string } | { problem: string }> {
  const address = serverUrlFrom(typed);
  if (!address) return { problem: t('welcome.server.invalid') };
  if (await serverAnswers(address)) return { url: address };
  const cause = needsHttps() && address.startsWith('http:') ? 'needsHttps' : 'unreachable';
  return { problem: t(`welcome.server.${cause}`, { address }) };
}
