import { View } from 'react-native';
import { errorText } from '../../api/client';
import { useProfile, useSaveProfile } from '../../api/profile';
import { zoneName } from '../../lib/shared';
import { useDevice } from '../../stores/device';
import { useSession } from '../../stores/session';
import { useTheme } from '../../theme';
import { Notice, showToast } from '../ui';

/** Asks once for each zone that the phone moves to whether the account should follow. */
export function ZoneOffer() {
  const { space } = useTheme();
  const accountZone = useProfile().data?.timeZone;
  const timeZone = useDevice((device) => device.timeZone);
  const settledZone = useSession((session) => session.settledZone);
  const save = useSaveProfile();
  if (!accountZone || timeZone === accountZone || timeZone === settledZone) return null;

  const here = `${zoneName(timeZone)} time`;
  const follow = () =>
    save.mutate(
      { timeZone },
      {
        onSuccess: () => showToast(`Brolly is on ${here}. Your plans keep their own zones.`, 'success'),
        onError: (error) => showToast(errorText(error), 'danger'),
      },
    );

  return (
    <View style={{ padding: space.sm }}>
      <Notice
        tone="info"
        icon="globe-outline"
        text={`Your phone is on ${here}, but Brolly is using ${zoneName(accountZone)} time.`}
        action={{ label: 'Switch', onPress: follow }}
        onDismiss={() => useSession.setState({ settledZone: timeZone })}
        testID="zone-offer"
      />
    </View>
  );
}
