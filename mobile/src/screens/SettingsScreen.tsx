import { useNavigation } from '@react-navigation/native';
import { usePersonas } from '../api/personas';
import { useProfile } from '../api/profile';
import { NotificationsRow } from '../components/alerts/NotificationsRow';
import { PersonRow } from '../components/friends/PersonRow';
import { LocationSettings } from '../components/location/LocationSettings';
import { AccountSettings } from '../components/settings/AccountSettings';
import { LeadSetting } from '../components/settings/LeadSetting';
import { UnitsSetting } from '../components/settings/UnitsSetting';
import { ZoneSetting } from '../components/settings/ZoneSetting';
import { Card, LargeHeader, Page, QueryView, Row, Section, StaleNotice } from '../components/ui';
import type { Profile } from '../lib/shared';
import { useSession } from '../stores/session';

function Preferences({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const persona = usePersonas().data?.find(({ id }) => id === profile.personaId);
  return (
    <>
      <Card>
        <PersonRow person={profile} />
      </Card>
      <Section title="Assistant" icon="chatbubble-ellipses-outline">
        <Row title="Persona" subtitle={persona?.name} onPress={() => navigation.navigate('Personas')} />
        <Row
          title="Memory"
          subtitle="What Brolly remembers about you"
          onPress={() => navigation.navigate('Memory')}
        />
      </Section>
      <Section title="Time and units" icon="globe-outline">
        <ZoneSetting timeZone={profile.timeZone} />
        <UnitsSetting />
      </Section>
      <Section title="Alerts" icon="notifications-outline">
        <NotificationsRow />
        <LeadSetting lead="eventLeadMin" profile={profile} />
        <LeadSetting lead="weatherLeadMin" profile={profile} />
      </Section>
      <LocationSettings />
    </>
  );
}

export function SettingsScreen() {
  const query = useProfile();
  const email = useSession(({ account }) => account?.email);
  return (
    <Page header={<LargeHeader title="Settings" subtitle={email} />} testID="settings-screen">
      <StaleNotice query={query} />
      <QueryView query={query}>{(profile) => <Preferences profile={profile} />}</QueryView>
      <AccountSettings />
    </Page>
  );
}
