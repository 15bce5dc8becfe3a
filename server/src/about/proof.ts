import { createHmac } from 'node:crypto';
import type { Socket } from 'node:net';
import { hostname } from 'node:os';
import type { ProofRequest } from '@lookbook/core/api/about';
import { proofText } from '@lookbook/core/server-proof';
import type { Db } from '../database/tables';
import { conflict, notFound } from '../refusal';

const HASH_LENGTH = 64;

/** Never from the Host header or from DNS, both of which a server that relays could steer. */
function ownAddresses({ localAddress = '', localPort }: Socket): string[] {
  const ip = localAddress.replace(/^::ffff:|%.*$/g, '');
  const [machine] = hostname().toLowerCase().split('.');
  const hosts = [ip.includes(':') ? `[${ip}]` : ip, `${machine}.local`];
  if (ip === '127.0.0.1' || ip === '::1') hosts.push('localhost');
  return hosts.map(host => `http://${host}:${localPort}`);
}

const isSame = (a: string, b: string) => URL.canParse(a) && new URL(a).href === new URL(b).href;

export async function proveServer(db: Db, request: ProofRequest, socket: Socket, publicUrl = '') {
  const { signInId, challenge, address } = request;
  const session = await db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('tokenHash', '>=', signInId.padEnd(HASH_LENGTH, '0'))
    .where('tokenHash', '<=', signInId.padEnd(HASH_LENGTH, 'f'))
    .executeTakeFirst();
  if (!session) throw notFound('sign-in');
  if (![publicUrl, ...ownAddresses(socket)].some(own => isSame(own, address))) {
    const remedy = 'If that is its address, its operator must set PUBLIC_URL to it.';
    throw conflict('address_unknown', `Your server does not know itself as ${address}. ${remedy}`);
  }
  const signature = createHmac('sha256', session.tokenHash).update(proofText(challenge, address));
  return { proof: signature.digest('hex') };
}
