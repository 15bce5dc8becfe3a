import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { drawPhoto } from './photos';

export const serverUrl = process.env.LOOKBOOK_TEST_SERVER;
export const PASSWORD = 'a sample password';

export const newEmail = () => `${randomUUID()}@example.com`;

/** Calls the API as another device would, whatever the state of the phone's radio. */
export async function call(token, method, path, body?) {
  const answer = await fetch(`${serverUrl}/api/v1${path}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  if (!answer.ok) throw new Error(`${method} ${path}: ${answer.status} ${await answer.text()}`);
  return answer.status === 204 ? null : answer.json();
}

export async function addLook({ token }, fields = {}) {
  // The global FormData is React Native's here, which Node's fetch cannot send.
  const part = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const body = Buffer.concat([Buffer.from(part), await drawPhoto(), Buffer.from('\r\n--edge--')]);
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = await fetch(`${serverUrl}/api/v1/images`, { method: 'POST', headers, body });
  const { imageKey } = await upload.json();
  const look = { id: randomUUID(), imageKey, kind: 'selfie', occasionTags: ['work'], ...fields };
  return call(token, 'POST', '/looks', look);
}

export async function createClient() {
  const email = newEmail();
  const details = { email, password: PASSWORD, displayName: 'Sample Client', role: 'client' };
  return { email, ...(await call(null, 'POST', '/auth/sign-up', details)) };
}

/** Invited by the operator's command, as every stylist is. A service promises one Look. */
export async function createStylist() {
  const command = join(__dirname, '../../../server/dist/cli/main.js');
  const data = join(process.env.LOOKBOOK_TEST_FOLDER, 'data');
  const terms = ['--price', '150', '--currency', 'USD', '--looks', '1'];
  const args = [command, 'invite', '--data', data, ...terms];
  const inviteCode = execFileSync(process.execPath, args, { encoding: 'utf8' }).trim();
  const email = newEmail();
  const details = { email, password: PASSWORD, displayName: 'Sample Stylist', role: 'stylist' };
  return { email, ...(await call(null, 'POST', '/auth/sign-up', { ...details, inviteCode })) };
}

/** A new client and a new stylist, with a service under way. */
export async function createPair() {
  const [client, stylist] = [await createClient(), await createStylist()];
  const service = await call(client.token, 'POST', '/services', { stylistId: stylist.user.id });
  for (const step of ['accept', 'start']) {
    await call(stylist.token, 'POST', `/services/${service.id}/${step}`);
  }
  return { client, stylist };
}
