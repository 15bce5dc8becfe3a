import { renderHook, waitFor } from '@testing-library/react-native';
import { queryClient, refetchAll, useOnlineData } from './queries';

const KEY = ['services', 'own'];

afterEach(() => queryClient.clear());

test.each([
  ['the first call', undefined, { cancelRefetch: true }],
  ['a call that may not be cancelled', 'shown', { cancelRefetch: false }],
])('a change that is announced during %s is fetched after it', async (_, shown, options) => {
  queryClient.setQueryData(KEY, shown);
  const answers = [];
  const fetch = () => new Promise(answer => answers.push(answer));
  const { result, unmount } = renderHook(() => useOnlineData(KEY, fetch).data);

  void refetchAll(['services'], options);
  answers[0]('before the change');
  await waitFor(() => expect(result.current).toBe('before the change'));
  expect(answers).toHaveLength(2);
  answers[1]('after the change');
  await waitFor(() => expect(result.current).toBe('after the change'));
  unmount();
});
