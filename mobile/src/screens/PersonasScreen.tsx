import { View } from 'react-native';
import { usePersonas, type Persona } from '../api/personas';
import { Card, Icon, Page, QueryView, Text, type IconName } from '../components/ui';
import { useProfileChoice } from '../hooks/useProfileChoice';
import type { PersonaId } from '../lib/shared';
import { themedStyles } from '../theme';

const ICONS: Record<PersonaId, IconName> = {
  warm: 'sunny-outline',
  direct: 'flash-outline',
  playful: 'happy-outline',
  formal: 'briefcase-outline',
};

function PersonaCard({ persona, ...choice }: { persona: Persona; selected: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Card {...choice}>
      <View style={styles.heading}>
        <Icon name={ICONS[persona.id]} size={22} color="accent" />
        <Text variant="subheading" style={styles.name}>
          {persona.name}
        </Text>
        <Icon
          name={choice.selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={choice.selected ? 'accent' : 'faint'}
        />
      </View>
      <View style={styles.sample}>
        <Text>{persona.sampleLine}</Text>
      </View>
    </Card>
  );
}

export function PersonasScreen() {
  const styles = useStyles();
  const query = usePersonas();
  const [chosen, choose] = useProfileChoice('personaId');

  return (
    <Page testID="personas-screen">
      <Text color="supporting">Choose how Brolly talks to you. It changes the tone, never the facts.</Text>
      <QueryView query={query} skeletonRows={4}>
        {(personas) => (
          <View role="radiogroup" aria-label="Persona" style={styles.cards}>
            {personas.map((persona) => (
              <PersonaCard
                key={persona.id}
                persona={persona}
                selected={persona.id === chosen}
                onPress={() => choose(persona.id)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </Page>
  );
}

const useStyles = themedStyles(({ colors, space, radius }) => ({
  cards: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flex: 1 },
  sample: {
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
}));
