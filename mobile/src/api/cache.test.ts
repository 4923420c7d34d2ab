import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { useSession } from '../stores/session';
import { clearCache, persistOptionsFor, queryClient } from './cache';

const options = () => ({ queryClient, ...persistOptionsFor('ada') });

beforeEach(async () => {
  await clearCache();
  useSession.setState({ account: { id: 'ada' } });
});

test('a cache too large for Android to read back loses its oldest replies', async () => {
  ['newest', 'newer', 'older', 'oldest'].forEach((name, age) =>
    queryClient.setQueryData([name], 'x'.repeat(400_000), { updatedAt: Date.now() - age * 60_000 }),
  );
  await persistQueryClientSave(options());

  queryClient.clear();
  await persistQueryClientRestore(options());
  expect(queryClient.getQueriesData({}).flatMap(([key]) => key)).toEqual(['newest', 'newer']);
});

test('a write that comes due after sign-out stores nothing', async () => {
  queryClient.setQueryData(['facts'], ['I keep bees']);
  useSession.setState({ account: null });
  await persistQueryClientSave(options());
  expect(await AsyncStorage.getItem('brolly.cache')).toBeNull();
});
