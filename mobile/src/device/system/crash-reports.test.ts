import { getCrashlytics } from '@react-native-firebase/crashlytics';
import { phone } from '../../../test/native/phone';
import { reportCrash, setCrashUser } from './crash-reports';

const settle = () => new Promise(setImmediate);

test('a build without Firebase never calls it', async () => {
  setCrashUser('user-1');
  reportCrash(new Error('sample'));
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

test('whatever was thrown is recorded as an error', async () => {
  phone.crashlytics.link();
  reportCrash(new Error('an error'));
  reportCrash('a string');
  await settle();
  expect(phone.crashlytics.errors.map(error => error.message)).toEqual(['an error', 'a string']);
});
