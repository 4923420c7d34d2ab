import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { BrollyError } from '../lib/shared';
import { withTimeout } from '../lib/withTimeout';
import { queryClient } from './cache';
import { callSchedule } from './client';
import { useSaveProfile } from './profile';

const PERMISSION_KEY = ['location-permission'];
const POSITION_WAIT_MS = 20_000;
export const SHORTEST_CITY_QUERY = 2;

/** About a kilometre: enough for a forecast, and not an address. */
const coarse = (degrees: number) => Number(degrees.toFixed(2));

async function findPosition() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) {
    throw new BrollyError(
      'refused',
      'Brolly isn’t allowed to use your location. You can type a city instead.',
    );
  }
  try {
    const position = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
    const { coords } = await withTimeout(position, POSITION_WAIT_MS);
    return { homeCity: null, homeLat: coarse(coords.latitude), homeLon: coarse(coords.longitude) };
  } catch (cause) {
    throw new BrollyError('refused', 'Couldn’t find your position. You can type a city instead.', { cause });
  }
}

/** Asks for permission if need be, and saves where the phone is as home. */
export function useLocateHome() {
  const save = useSaveProfile();
  return useMutation({
    mutationFn: async () => save.mutateAsync(await findPosition()),
    onError: () => void queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}

export const useLocationPermission = () =>
  useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => Location.getForegroundPermissionsAsync(),
    meta: { persist: false },
  }).data;

export const useCities = (query: string) =>
  useQuery({
    queryKey: ['cities', query.toLowerCase()],
    queryFn: async () => (await callSchedule({ op: 'cities', query })).cities,
    enabled: query.length >= SHORTEST_CITY_QUERY,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    meta: { persist: false },
  });
