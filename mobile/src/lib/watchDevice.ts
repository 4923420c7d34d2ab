import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { readDeviceClock, useDevice } from '../stores/device';
import { supabase } from './supabase';

const CLOCK_CHECK_MS = 20_000;

/** Passes on the phone's connection, foreground state and clock. Returns the function that stops it. */
export function watchDevice(): () => void {
  // By default NetInfo polls a third party's server to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    useDevice.setState({ online });
    onlineManager.setOnline(online);
  });

  const checkClock = () => useDevice.setState(readDeviceClock());
  const clock = setInterval(checkClock, CLOCK_CHECK_MS);

  const appState = AppState.addEventListener('change', (state) => {
    const active = state === 'active';
    checkClock();
    focusManager.setFocused(active);
    void (active ? supabase.auth.startAutoRefresh() : supabase.auth.stopAutoRefresh());
  });

  return () => {
    stopNetInfo();
    clearInterval(clock);
    appState.remove();
  };
}
