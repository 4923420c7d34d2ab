import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient } from '@supabase/supabase-js';
import { settings } from './settings';

const STORAGE_KEY = 'brolly.auth';

export const supabase = createClient(settings.EXPO_PUBLIC_SUPABASE_URL, settings.EXPO_PUBLIC_SUPABASE_KEY, {
  auth: { storage: AsyncStorage, storageKey: STORAGE_KEY, detectSessionInUrl: false },
  db: { timeout: 15_000 },
});

export const hasStoredToken = async () => (await AsyncStorage.getItem(STORAGE_KEY)) !== null;

/** The SDK's own signOut keeps the token when it cannot reach the server. */
export const removeStoredToken = () => AsyncStorage.removeItem(STORAGE_KEY);
