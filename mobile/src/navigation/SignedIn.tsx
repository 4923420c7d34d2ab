import { useIsRestoring } from '@tanstack/react-query';
import { useProfile } from '../api/profile';
import { AlertBanner } from '../components/alerts/AlertBanner';
import { useAlerts } from '../hooks/useAlerts';
import { useFollowDevice } from '../hooks/useFollowDevice';
import { useSender } from '../hooks/useSender';
import { NameScreen } from '../screens/NameScreen';
import { StartingScreen } from '../screens/StartingScreen';
import { useDevice } from '../stores/device';
import { Screens } from './Screens';

/** What runs for as long as someone is signed in, whichever screen is open. */
function Home() {
  useSender();
  useFollowDevice();
  const delivery = useAlerts();
  return (
    <>
      <Screens />
      <AlertBanner delivery={delivery} />
    </>
  );
}

export function SignedIn() {
  const isRestoring = useIsRestoring();
  const { data: profile, isFetched } = useProfile();
  const online = useDevice((device) => device.online);

  if (isRestoring || (!profile && !isFetched && online)) return <StartingScreen />;
  if (profile && !profile.named) return <NameScreen />;
  return <Home />;
}
