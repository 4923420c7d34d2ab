import { useAskForNotifications, useNotificationPermission } from '../../api/alerts';
import { errorText } from '../../api/client';
import { Badge, Button, Row } from '../ui';

/** In Settings: the way back for someone who said "Not now" and dismissed the notice in Chat. */
export function NotificationsRow() {
  const permission = useNotificationPermission();
  const ask = useAskForNotifications();
  if (!permission) return null;
  if (permission === 'granted')
    return <Row title="Notifications" trailing={<Badge label="On" tone="success" />} />;
  return (
    <Row
      title="Notifications"
      subtitle={ask.error ? errorText(ask.error) : 'Off. Reminders appear only in-app.'}
      trailing={
        <Button
          compact
          variant="secondary"
          label="Turn on"
          aria-label="Turn on notifications"
          onPress={() => ask.mutate()}
        />
      }
    />
  );
}
