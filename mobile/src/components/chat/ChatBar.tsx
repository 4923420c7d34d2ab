import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNewChat } from '../../api/chat';
import { errorText } from '../../api/client';
import { useProfile } from '../../api/profile';
import type { PersonaId } from '../../lib/shared';
import { useDevice } from '../../stores/device';
import { queuedOf, useOutbox } from '../../stores/outbox';
import { themedStyles } from '../../theme';
import { Emblem } from '../Emblem';
import { Icon, IconButton, showToast, Tappable, Text } from '../ui';

const PERSONA_NAMES: Record<PersonaId, string> = {
  warm: 'Warm',
  direct: 'Direct',
  playful: 'Playful',
  formal: 'Formal',
};

function PersonaBadge() {
  const styles = useStyles();
  const navigation = useNavigation();
  const personaId = useProfile().data?.personaId;
  if (!personaId) return null;
  const name = PERSONA_NAMES[personaId];
  return (
    <Tappable
      aria-label={`Persona: ${name}`}
      onPress={() => navigation.navigate('Personas')}
      style={styles.badgeTarget}
      testID="persona-badge"
    >
      <View style={styles.badge}>
        <Text variant="captionStrong" color="onNavy" maxFontSizeMultiplier={1.4}>
          {name}
        </Text>
        <Icon name="chevron-down" size={14} color="onNavySoft" />
      </View>
    </Tappable>
  );
}

function NewChatButton() {
  const newChat = useNewChat();
  const start = () => {
    // A waiting message may be the answer to the question that a new chat would drop.
    if (queuedOf(useOutbox.getState().entries).length > 0) {
      showToast('You can start a new chat once your messages have been sent.');
    } else {
      newChat.mutate(undefined, { onError: (error) => showToast(errorText(error), 'danger') });
    }
  };
  return (
    <IconButton
      variant="onNavy"
      icon="create-outline"
      label="New chat"
      disabled={newChat.isPending}
      onPress={start}
    />
  );
}

export function ChatBar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const online = useDevice((device) => device.online);
  return (
    <View style={[styles.bar, { paddingTop: insets.top + 8 }]}>
      <Emblem size={38} />
      <View style={styles.words}>
        <Text role="heading" variant="heading" color="onNavy" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          Brolly
        </Text>
        <Text variant="caption" color="onNavySoft" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {online ? 'Your assistant' : 'Offline'}
        </Text>
      </View>
      <PersonaBadge />
      <NewChatButton />
    </View>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    backgroundColor: colors.navy,
  },
  words: { flex: 1, marginLeft: 2 },
  badgeTarget: { justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.navyButton,
  },
}));
