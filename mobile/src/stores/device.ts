import { create } from 'zustand';
import { deviceClock24, deviceTimeZone } from '../lib/device';
import { MINUTE } from '../lib/shared';

export const readDeviceClock = () => ({
  timeZone: deviceTimeZone(),
  clock24: deviceClock24(),
  /** The start of the present minute. */
  minute: Math.floor(Date.now() / MINUTE) * MINUTE,
});

/** What the phone says about itself. `watchDevice` keeps it current. */
export const useDevice = create(() => ({ ...readDeviceClock(), online: true }));
