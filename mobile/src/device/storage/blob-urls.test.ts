import { resolveObjectURL } from 'node:buffer';
import { heldBlob, holdBlob, releaseBlob } from './blob-urls.web';

afterEach(() => jest.useRealTimers());

test('a released address still loads for an image that was about to ask, and then ends', () => {
  jest.useFakeTimers();
  const url = holdBlob(new Blob(['photo']));
  releaseBlob(url);
  expect(heldBlob(url)).toBeUndefined();
  jest.advanceTimersByTime(10_000);
  expect(resolveObjectURL(url)?.size).toBe(5);
  jest.runOnlyPendingTimers();
  expect(resolveObjectURL(url)).toBeUndefined();
});
