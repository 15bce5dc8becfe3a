import { act, renderHook } from '@testing-library/react-native';
import { PhotoStore } from '#/sync/engine/photo-store';
import { usePhotoUri } from './photos';

const mockSession = { replica: {} };
jest.mock('#/state/session/session', () => ({
  session: () => mockSession,
  sessionIfAny: () => mockSession,
}));

test('a tile keeps its photo while hundreds of others are shown elsewhere', async () => {
  const photos = new PhotoStore({ thumbnails: { uri: async name => `file:///${name}` } });
  mockSession.replica.photos = photos;
  const [first, ...others] = Array.from({ length: 1000 }, (_, at) => ({
    ownerId: 'owner',
    imageKey: String(at),
  }));
  await photos.findThumbnails([first]);
  const { result, rerender } = renderHook(() => usePhotoUri(first, 'thumb'));
  await act(() => photos.findThumbnails(others));
  rerender();
  expect(result.current).toBe('file:///owner.0.jpg');
});
