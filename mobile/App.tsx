import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptionsFor, queryClient } from './src/api/cache';
import { restoreSession } from './src/api/session';
import { Toasts } from './src/components/ui';
import { watchDevice } from './src/lib/watchDevice';
import { SignedIn } from './src/navigation/SignedIn';
import { SignInScreen } from './src/screens/SignInScreen';
import { StartingScreen } from './src/screens/StartingScreen';
import { useSession } from './src/stores/session';

function SessionGate() {
  const account = useSession((session) => session.account);
  if (account === undefined) return <StartingScreen />;
  if (account === null) return <SignInScreen />;
  return (
    <PersistQueryClientProvider
      key={account.id}
      client={queryClient}
      persistOptions={persistOptionsFor(account.id)}
    >
      <SignedIn />
    </PersistQueryClientProvider>
  );
}

export function App() {
  useEffect(() => watchDevice(), []);
  useEffect(() => {
    const restored = restoreSession();
    return () => void restored.then((stop) => stop());
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <SessionGate />
        <Toasts />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
