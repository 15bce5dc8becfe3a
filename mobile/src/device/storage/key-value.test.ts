import { openStorage } from './key-value';

test('stores of different names share nothing', async () => {
  await openStorage('first').setMany({ key: 'one' });
  await openStorage('second').setMany({ key: 'two' });
  await openStorage('second').clear();
  expect(await openStorage('first').getMany(['key', 'other'])).toEqual({ key: 'one', other: null });
});
