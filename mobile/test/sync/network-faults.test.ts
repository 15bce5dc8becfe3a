import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { UnreachableError } from '#/api/errors';
import { useServer } from '../../../server/test/support/use-server';
import {
  clientWithPhones,
  expectPhotoOnServer,
  serverLook,
  serverLooks,
  serverWears,
  whileOffline,
} from './support/account';

const server = useServer();
const DAY = '2026-03-02';

/** Syncs until the queue is empty: a pass stops at its first failure. */
const drain = phone =>
  vi.waitFor(async () => {
    await phone.sync();
    expect(phone.writes).toEqual([]);
  }, 30_000);

describe('the server commits and the answer is lost', () => {
  test('the retry yields the same Look and the same wear', async () => {
    const { person, phone } = await clientWithPhones(server);
    phone.network.once('POST /looks', 'answerLost');
    phone.network.once('POST /wears', 'answerLost');
    const lookId = await whileOffline(phone, async () => {
      const id = await phone.addLook();
      await phone.editor.logWear(id, DAY);
      return id;
    });
    await drain(phone);

    expect(phone.network.calls.filter(call => call === 'POST /looks')).toHaveLength(2);
    expect(await serverLooks(person)).toHaveLength(2);
    expect(await serverWears(person)).toMatchObject([{ lookId, wornOn: DAY }]);
    expect(phone.look(lookId)).toMatchObject({ wearCount: 1, lastWornAt: DAY, syncState: 'saved' });
  });

  test('a wear that a pull brings before its retry counts once', async () => {
    const { phone, lookId } = await clientWithPhones(server);
    phone.network.once('POST /wears', 'answerLost');
    await phone.editor.logWear(lookId, DAY);
    await vi.waitFor(() => expect(phone.state.failure).not.toBeNull(), 30_000);
    const held = phone.network.hold('POST /wears');
    void phone.sync();
    await held;
    expect(phone.writes).toHaveLength(1);
    expect(phone.look(lookId).wearCount).toBe(1);
  });

  test("a repeated edit does not undo another device's later one", async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    phone.network.once('PATCH', 'repeated');
    await phone.edit(lookId, { favourite: true });
    await phone.sync();
    await other.sync();
    await other.edit(lookId, { favourite: false });
    await other.sync();
    await phone.network.deliverLate();
    expect((await serverLook(person, lookId)).favourite).toBe(false);
  });
});

describe('a late retry arrives after a delete', () => {
  test('the Look stays deleted', async () => {
    const { person, phone } = await clientWithPhones(server);
    phone.network.once('POST /looks', 'delayed');
    const lookId = await phone.addLook();
    await vi.waitFor(() => expect(phone.network.late).toHaveLength(1), 30_000);
    await phone.deleteLook(lookId);
    await drain(phone);
    await phone.network.deliverLate();
    expect(await serverLook(person, lookId)).toBeUndefined();
  });

  test('the wear stays removed, also when another entry had taken its place', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.editor.logWear(lookId, DAY));
    await other.editor.logWear(lookId, DAY);
    await other.sync();
    phone.network.once('POST /wears', 'repeated');
    await drain(phone);
    await other.editor.removeWear(lookId, DAY);
    await other.sync();
    await phone.network.deliverLate();
    expect(await serverWears(person)).toEqual([]);
  });
});

describe('undo or edit while the write is in flight', () => {
  test('an undone wear is gone', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    const held = phone.network.hold('POST /wears');
    await phone.editor.logWear(lookId, DAY);
    const release = await held;
    await phone.editor.removeWear(lookId, DAY);
    expect(phone.look(lookId).wearCount).toBe(0);
    release();
    await drain(phone);
    expect(await serverWears(person)).toEqual([]);
    expect(phone.look(lookId).lastWornAt).toBeNull();
  });

  test('the last edit wins', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    const held = phone.network.hold('POST /looks/batch');
    await phone.edit(lookId, { favourite: true, notes: 'First' });
    const release = await held;
    await phone.edit(lookId, { favourite: false, notes: 'Second' });
    release();
    await drain(phone);
    expect(await serverLook(person, lookId)).toMatchObject({ favourite: false, notes: 'Second' });
  });

  test.each(['POST /images', 'POST /looks'])('a Look deleted during %s is gone', async call => {
    const { person, phone } = await clientWithPhones(server);
    const held = phone.network.hold(call);
    const lookId = await phone.addLook();
    const release = await held;
    await phone.deleteLook(lookId);
    release();
    await drain(phone);
    expect(await serverLook(person, lookId)).toBeUndefined();
    expect(phone.look(lookId)).toBeUndefined();
    expect(phone.disk.files('outbox')).toEqual([]);
  });

  test('two quick taps log one wear', async () => {
    const { phone, lookId } = await clientWithPhones(server);
    const taps = [phone.editor.logWear(lookId, DAY), phone.editor.logWear(lookId, DAY)];
    expect(await Promise.all(taps)).toEqual(['logged', 'alreadyLogged']);
  });
});

describe('a call that fails for now', () => {
  test.each(['dropped', 'tooFast', 'serverError', 'portal', 'portalRefusal'])(
    '%s: the write is kept and retried by itself, in order',
    async fault => {
      const { person, phone, lookId } = await clientWithPhones(server);
      await whileOffline(phone, async () => {
        await phone.editor.logWear(lookId, DAY);
        await phone.edit(lookId, { favourite: true });
      });
      phone.network.calls = [];
      phone.network.once('POST /wears', fault);
      await phone.sync();
      expect(phone.writes).toHaveLength(2);
      expect(phone.problems).toEqual([]);
      expect(phone.rejections).toEqual([]);

      await vi.waitFor(() => expect(phone.writes).toEqual([]), 45_000);
      const sent = phone.network.calls.filter(call => call !== 'GET /sync');
      expect(sent).toEqual(['POST /wears', 'POST /wears', `PATCH /looks/${lookId}`]);
      expect(await serverLook(person, lookId)).toMatchObject({ wearCount: 1, favourite: true });
    },
  );

  test("a captive portal's 200 does not confirm a delete", async () => {
    const { phone, lookId } = await clientWithPhones(server);
    await whileOffline(phone, () => phone.deleteLook(lookId));
    phone.network.once('POST /looks/batch', 'portal');
    await phone.sync();
    expect(phone.writes).toMatchObject([{ type: 'deleteLook' }]);
  });
});

describe('an upload fails', () => {
  test('the draft stays, shows progress when it is retried, and arrives', async () => {
    const { person, phone } = await clientWithPhones(server);
    const lookId = await whileOffline(phone, () => phone.addLook());
    expect(phone.look(lookId)).toMatchObject({
      syncState: 'pending',
      photo: { file: expect.any(String) },
    });
    const held = phone.network.hold('POST /images');
    void phone.sync();
    const release = await held;
    expect(phone.state.uploads).toEqual({ [phone.writes[0].id]: 0 });
    release();
    await drain(phone);
    await expectPhotoOnServer(person, lookId);
  });

  test('Discard removes the draft, its wear and its photo', async () => {
    const { person, phone } = await clientWithPhones(server);
    await whileOffline(phone, async () => {
      await phone.editor.logWear(await phone.addLook(), DAY);
      await phone.editor.discard(phone.writes[0]);
      expect(phone.writes).toEqual([]);
    });
    await drain(phone);
    expect(await serverLooks(person)).toHaveLength(1);
    expect(phone.lookbook.looks).toHaveLength(1);
    expect(phone.disk.files('outbox')).toEqual([]);
  });

  test('one that gets no answer holds up nothing else, and Retry and Discard act at once', async () => {
    const { person, phone, other, lookId } = await clientWithPhones(server);
    const stalled = [phone.network.hold('POST /images'), phone.network.hold('POST /images')];
    const [retried, discarded] = [await phone.addLook(), await phone.addLook()];
    await Promise.all(stalled);
    await other.edit(lookId, { favourite: true });
    await other.sync();
    await phone.editor.logWear(lookId, DAY);
    await vi.waitFor(
      () => expect(phone.look(lookId)).toMatchObject({ favourite: true, syncState: 'saved' }),
      30_000,
    );

    const [first, second] = phone.writes;
    await phone.editor.discard(second);
    await phone.editor.retry([first.id]);
    await drain(phone);
    await expectPhotoOnServer(person, retried);
    expect(await serverLook(person, discarded)).toBeUndefined();
  });

  test('one that keeps failing lets the later Looks of its Save go ahead', async () => {
    const { person, phone } = await clientWithPhones(server);
    const [first, second] = [phone.draft(), phone.draft()];
    const isSecondUp = () => expect(phone.writes[1].photo.imageKey).toBeDefined();
    phone.network.once('POST /images', () => vi.waitFor(isSecondUp, 30_000).then(() => 'dropped'));
    phone.network.once('POST /images', () => undefined);
    const retried = phone.network.hold('POST /images');
    await phone.editor.addLooks(person.id, [first, second]);
    const release = await retried;
    await vi.waitFor(() => expect(phone.look(second.id).syncState).toBe('saved'), 30_000);
    release();
    await drain(phone);
    await expectPhotoOnServer(person, first.id);
  });

  test('a stall is noticed after 20 seconds', async () => {
    const { phone } = await clientWithPhones(server);
    const stalled = phone.network.hold('POST /images');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    await phone.addLook();
    await stalled;
    await vi.advanceTimersByTimeAsync(19_900);
    expect(phone.state.uploadFailure).toBeNull();
    await vi.advanceTimersByTimeAsync(200);
    expect(phone.state.uploadFailure).toBeInstanceOf(UnreachableError);
  });

  test('Discard after the retry got through: a Look goes, and an edit is said to be sent', async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    await whileOffline(phone, async () => {
      await phone.addLook();
      await phone.replaceCover(lookId);
    });
    const [look, photo] = phone.writes;
    await drain(phone);
    expect(await phone.editor.discard(photo)).toBe('alreadySent');
    expect(await phone.editor.discard(look)).toBe('discarded');
    await drain(phone);
    expect(await serverLooks(person)).toMatchObject([{ id: lookId }]);
  });

  test("a proxy's size limit parks the Look until Retry", async () => {
    const { person, phone } = await clientWithPhones(server);
    phone.network.once('POST /images', 'proxyLimit');
    const lookId = await phone.addLook();
    await phone.sync();
    expect(phone.problems).toEqual([{ kind: 'photoTooLarge' }]);
    await phone.editor.retry([phone.writes[0].id]);
    await drain(phone);
    await expectPhotoOnServer(person, lookId);
  });

  test('a queued Look whose image was swept uploads it again', async () => {
    const { person, phone } = await clientWithPhones(server);
    const held = phone.network.hold('POST /looks');
    const lookId = await phone.addLook();
    const release = await held;
    server.clock.advance({ days: 3 });
    await server.runJobs();
    release();
    await drain(phone);
    expect(phone.network.calls.filter(call => call === 'POST /images')).toHaveLength(2);
    await expectPhotoOnServer(person, lookId);
  });
});

describe('one write is refused for good', () => {
  test("it and its dependants are parked with the rule's message, and the rest go on", async () => {
    const { person, phone, lookId } = await clientWithPhones(server);
    const untagged = await whileOffline(phone, async () => {
      const id = await phone.addLook({ occasionTags: [] });
      await phone.editor.logWear(id, DAY);
      await phone.editor.logWear(lookId, DAY);
      return id;
    });
    await phone.sync();

    expect(phone.problems).toEqual([{ kind: 'refused', message: expect.stringMatching(/tag/) }]);
    expect(phone.writes.map(write => write.lookId)).toEqual([untagged, untagged]);
    expect(phone.look(untagged).syncState).toBe('parked');
    expect(await serverWears(person)).toMatchObject([{ lookId }]);
  });

  test('editing a refused Look mends it, and it goes with its wear', async () => {
    const { person, phone } = await clientWithPhones(server);
    const lookId = await phone.addLook({ occasionTags: [] });
    await phone.editor.logWear(lookId, DAY);
    await phone.sync();
    await phone.edit(lookId, { moodTags: ['cosy'] });
    await drain(phone);
    expect(await serverLook(person, lookId)).toMatchObject({ moodTags: ['cosy'], wearCount: 1 });
  });
});
