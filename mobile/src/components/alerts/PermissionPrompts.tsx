// What Chat says about permissions: the two first-run questions, and a notice while notifications are off.
// None of it stands between the user and their first message.
import { useState } from 'react';
import { View } from 'react-native';
import { useAskForNotifications, useNotificationPermission } from '../../api/alerts';
import { errorText } from '../../api/client';
import { useLocateHome } from '../../api/location';
import { useProfile } from '../../api/profile';
import { useAnswered } from '../../stores/answered';
import { useTheme } from '../../theme';
import { HomeCitySheet } from '../location/HomeCitySheet';
import { Button, Notice, showToast } from '../ui';
import { Question } from './Question';

const showFailure = (error: unknown) => showToast(errorText(error), 'danger');

function NotificationQuestion() {
  const ask = useAskForNotifications();
  const finish = () => useAnswered.setState({ notifications: true });
  return (
    <Question
      icon="notifications"
      title="Get reminders on time"
      text="Allow notifications, so that Brolly can reach you while you do other things."
      onRefuse={finish}
      testID="ask-notifications"
    >
      <Button
        compact
        label="Allow notifications"
        busy={ask.isPending}
        onPress={() => ask.mutate(undefined, { onSuccess: finish, onError: showFailure })}
      />
    </Question>
  );
}

function LocationQuestion({ onTypeCity }: { onTypeCity: () => void }) {
  const locate = useLocateHome();
  return (
    <Question
      icon="location"
      title="Know when to take an umbrella"
      text={locate.error ? errorText(locate.error) : 'Weather checks need a rough idea of where you live.'}
      onRefuse={() => useAnswered.setState({ location: true })}
      testID="ask-location"
    >
      <Button
        compact
        variant={locate.error ? 'primary' : 'secondary'}
        label="Type a city"
        onPress={onTypeCity}
      />
      {!locate.error && (
        <Button compact label="Locate me" busy={locate.isPending} onPress={() => locate.mutate()} />
      )}
    </Question>
  );
}

function InAppOnlyNotice() {
  const { space } = useTheme();
  const ask = useAskForNotifications();
  return (
    <View style={{ padding: space.sm, paddingBottom: 0 }}>
      <Notice
        icon="notifications-off-outline"
        text="Notifications are off, so reminders will appear only in-app."
        action={{ label: 'Turn on', onPress: () => ask.mutate(undefined, { onError: showFailure }) }}
        onDismiss={() => useAnswered.setState({ inAppOnly: true })}
        testID="in-app-only"
      />
    </View>
  );
}

export function PermissionPrompts() {
  const permission = useNotificationPermission();
  const answered = useAnswered();
  const hasNoHome = useProfile().data?.homeLat === null;
  const [typingCity, setTypingCity] = useState(false);
  if (!permission) return null;
  if (permission === 'askable' && !answered.notifications) return <NotificationQuestion />;

  return (
    <>
      {permission !== 'granted' && !answered.inAppOnly && <InAppOnlyNotice />}
      {hasNoHome && !answered.location && <LocationQuestion onTypeCity={() => setTypingCity(true)} />}
      <HomeCitySheet visible={typingCity} onClose={() => setTypingCity(false)} />
    </>
  );
}
