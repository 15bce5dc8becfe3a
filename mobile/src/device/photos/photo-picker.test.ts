import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { phone } from '../../../test/native/phone';
import { drawPhoto, expectTemporaryFiles } from '../../../test/support/photos';
import { pickPhotos } from './photo-picker';

afterEach(() => (Platform.OS = 'ios'));

test.each([
  ['selfie', 'front'],
  ['flatlay', 'back'],
])('a %s opens the %s camera', async (source, cameraType) => {
  phone.picker.choose(await drawPhoto());
  const outcome = await pickPhotos({ source, limit: 1 });
  expect(outcome).toMatchObject({ status: 'picked', photos: [{}], leftOut: 0 });
  expect(launchCamera).toHaveBeenCalledWith(expect.objectContaining({ cameraType }));
});

test('photos beyond the limit are counted and deleted, and the order holds', async () => {
  phone.picker.choose(...(await Promise.all([10, 20, 30].map(width => drawPhoto({ width })))));
  const { photos, leftOut } = await pickPhotos({ source: 'library', limit: 2 });
  expect(photos.map(photo => photo.size.width)).toEqual([10, 20]);
  expect(leftOut).toBe(1);
  await expectTemporaryFiles(2);
});

test.each([
  ['permission', undefined, { status: 'denied' }],
  ['camera_unavailable', undefined, { status: 'unavailable' }],
  ['others', 'Activity error', { status: 'failed', message: 'Activity error' }],
  ['others', undefined, { status: 'failed', message: 'others' }],
])('the error %s (%s) is told apart', async (code, message, outcome) => {
  phone.picker.fail(code, message);
  expect(await pickPhotos({ source: 'selfie', limit: 1 })).toEqual(outcome);
});

test.each([
  ['ios', 'selfie', true],
  ['ios', 'library', false],
  ['android', 'selfie', false],
])('on %s a cancelled %s may hide a denial: %s', async (os, source, mayBeDenied) => {
  Platform.OS = os;
  expect(await pickPhotos({ source, limit: 1 })).toEqual({ status: 'cancelled', mayBeDenied });
});

test.each([
  ['ios', 1000, 1000],
  ['android', 1000, 0],
  ['android', 1, 1],
])('on %s the library leaves %d originals alone', async (os, limit, selectionLimit) => {
  Platform.OS = os;
  await pickPhotos({ source: 'library', limit });
  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    assetRepresentationMode: 'current',
    selectionLimit,
  });
});

test("Android's second copies are deleted, and the photos of an earlier pick are not", async () => {
  Platform.OS = 'android';
  for (const picked of [1, 2]) {
    phone.picker.choose(await drawPhoto());
    await pickPhotos({ source: 'library', limit: 1 });
    await expectTemporaryFiles(picked);
  }
});
