import { describe, expect, it } from 'vitest';
import { caller, signUp } from './support/caller';
import { openSocket } from './support/socket';
import { useServer } from './support/use-server';

const repeat = async (times, call) =>
  (await Promise.all(Array.from({ length: times }, call))).map(({ status }) => status).sort();

describe('failed sign-ins', () => {
  const server = useServer({ rates: { failedSignInsPerMinute: 2 } });
  const signIn = ({ email, password }) => caller(server).post('/auth/sign-in', { email, password });

  it('lock one account for a while, also when they arrive together', async () => {
    const [guessed, other] = [await signUp(server), await signUp(server)];
    const guess = () => signIn({ ...guessed, password: 'a guess' });
    expect(await repeat(4, guess)).toEqual([401, 401, 429, 429]);
    const { headers, body } = await signIn(guessed);
    expect(body.error.message).toContain('2 failed attempts a minute');
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    for (let time = 0; time < 3; time++) expect((await signIn(other)).status).toBe(200);
  });
});

describe('sign-ups', () => {
  const server = useServer({ rates: { signUpsPerHour: 1 } });

  it('are limited for an address', async () => {
    await signUp(server);
    await expect(signUp(server)).rejects.toThrow('1 sign-ups an hour');
  });
});

describe('other calls', () => {
  const server = useServer({ rates: { callsPerMinute: 8 } });

  it('are limited for each account, on the socket too, but not image reads', async () => {
    const [busy, other] = [await signUp(server), await signUp(server)];
    const imageKey = await busy.newImageKey();
    expect(await repeat(8, () => busy.get('/me'))).toEqual([...Array(7).fill(200), 429]);
    expect((await busy.get(`/images/${imageKey}`)).status).toBe(200);
    expect((await other.get('/me')).status).toBe(200);
    const socket = await openSocket(server, busy.token);
    socket.send({ type: 'ping' });
    expect((await socket.next('refused')).error.code).toBe('too_fast');
  });
});
