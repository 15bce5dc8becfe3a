import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { ApiError, UnreachableError } from '#/api/errors';
import { phone } from '../../../test/native/phone';
import { setCrashUser } from './crash-reports';
import { logError } from './log';

const settle = () => new Promise(setImmediate);

test('a build without Firebase never calls it', async () => {
  setCrashUser('user-1');
  logError(new Error('sample'), 'test');
  await settle();
  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('the user id follows sign-in and sign-out', async () => {
  phone.crashlytics.link();
  setCrashUser('user-1');
  await settle();
  expect(phone.crashlytics.userId).toBe('user-1');
  setCrashUser(null);
  await settle();
  expect(phone.crashlytics.userId).toBe('');
});

test('a report says where and what kind, and holds nothing that the user wrote', async () => {
  phone.crashlytics.link();
  logError(new SyntaxError('Bad token in "secret\n    at secret@home:1"'), 'drafts.read');
  logError(new ApiError(409, { error: { code: 'taken', message: 'secret is taken' } }), 'rename');
  logError(Object.assign(new Error('secret'), { code: 'my secret file' }), 'photos.keep');
  logError('secret', 'picker');
  logError(new UnreachableError(), 'sync');
  await settle();
  const { errors } = phone.crashlytics;
  expect(errors.map(error => error.message)).toEqual([
    'drafts.read: SyntaxError',
    'rename: Error taken',
    'photos.keep: Error',
    'picker: thrown string',
  ]);
  expect(errors[0].stack).toContain('crash-reports.test');
  expect(errors.map(error => error.stack).join()).not.toContain('secret');
});
