import { useState } from 'react';
import { Linking } from 'react-native';
import { errorText } from '../../api/client';
import { useLocateHome, useLocationPermission } from '../../api/location';
import { useProfile } from '../../api/profile';
import type { Profile } from '../../lib/shared';
import { Badge, Button, Columns, Notice, Row, Section, showToast } from '../ui';
import { HomeCitySheet } from './HomeCitySheet';

const STATUS = {
  granted: { label: 'Allowed', tone: 'success' },
  denied: { label: 'Not allowed', tone: 'warning' },
  undetermined: { label: 'Not asked', tone: 'neutral' },
} as const;

const OPEN_SETTINGS = { label: 'Open settings', onPress: () => void Linking.openSettings() };

function describeHome({ homeCity, homeLat, homeLon }: Profile) {
  if (homeLat === null) return { title: 'No home set', subtitle: 'Weather checks need a place.' };
  return {
    title: homeCity ?? `Near ${homeLat}, ${homeLon}`,
    subtitle: 'Weather checks use this place, unless a plan has its own city.',
  };
}

export function LocationSettings() {
  const profile = useProfile().data;
  const permission = useLocationPermission();
  const locate = useLocateHome();
  const [typingCity, setTypingCity] = useState(false);

  const locateMe = () =>
    locate.mutate(undefined, {
      onSuccess: () => showToast('Weather checks now use where you are.', 'success'),
    });
  const typeCity = () => {
    locate.reset();
    setTypingCity(true);
  };

  return (
    <Section
      title="Location"
      icon="location-outline"
      trailing={permission && <Badge {...STATUS[permission.status]} />}
      testID="location-settings"
    >
      {profile && <Row {...describeHome(profile)} />}
      {locate.error && (
        <Notice
          text={errorText(locate.error)}
          action={permission?.canAskAgain === false ? OPEN_SETTINGS : undefined}
        />
      )}
      <Columns>
        <Button compact variant="secondary" label="Locate me" busy={locate.isPending} onPress={locateMe} />
        <Button compact variant="secondary" label="Type a city" onPress={typeCity} />
      </Columns>
      <HomeCitySheet visible={typingCity} onClose={() => setTypingCity(false)} />
    </Section>
  );
}
