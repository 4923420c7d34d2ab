import { useEffect } from 'react';
import { useProfile, useSaveProfile } from '../api/profile';
import { useDevice } from '../stores/device';
import { useSession } from '../stores/session';

/** Gives the account this phone's clock style, and notes when their zones agree. */
export function useFollowDevice(): void {
  const { data: profile, isSuccess } = useProfile();
  const { mutate: save } = useSaveProfile();
  const clock24 = useDevice((device) => device.clock24);
  const timeZone = useDevice((device) => device.timeZone);

  const clockDiffers = isSuccess && profile.clock24 !== clock24;
  useEffect(() => {
    if (clockDiffers) save({ clock24 });
  }, [clockDiffers, clock24, save]);

  // Another zone picked later in Settings is then a choice, and not taken for travel.
  const zonesAgree = profile?.timeZone === timeZone;
  useEffect(() => {
    if (zonesAgree) useSession.setState({ settledZone: timeZone });
  }, [zonesAgree, timeZone]);
}
