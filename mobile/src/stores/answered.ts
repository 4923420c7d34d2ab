import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const NOTHING_ANSWERED = { notifications: false, location: false, inAppOnly: false };

/** Which of Chat's questions and notices about permissions the signed-in user has dealt with. */
export const useAnswered = create<typeof NOTHING_ANSWERED>()(
  persist(() => NOTHING_ANSWERED, {
    name: 'brolly.answered',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
