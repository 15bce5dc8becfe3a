import { phone } from '../../../test/native/phone';
import { clearSecret, readSecret, writeSecret } from './keychain';

test('a secret is kept on this device only, until it is cleared', async () => {
  expect(await readSecret()).toBeNull();
  await writeSecret('sample token');
  expect(await readSecret()).toBe('sample token');
  expect([...phone.keychain.items.values()][0].accessible).toMatch(/ThisDeviceOnly$/);
  await clearSecret();
  expect(await readSecret()).toBeNull();
});

test("a new installation does not inherit the last one's secret", async () => {
  await writeSecret('sample token');
  phone.storage.reset();
  expect(await readSecret()).toBeNull();
  expect(phone.keychain.items.size).toBe(0);
});
