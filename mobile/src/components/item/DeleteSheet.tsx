import { useState } from 'react';
import { View } from 'react-native';
import { useDateStyle } from '../../hooks/useDateStyle';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { deletionsOf } from '../../lib/item/deletions';
import type { ItemDetail } from '../../lib/shared';
import { themedStyles } from '../../theme';
import { Button, Card, Text } from '../ui';
import { EditorSheet } from './EditorSheet';

export function DeleteSheet({ detail, editor }: { detail: ItemDetail; editor: ItemEditor }) {
  const styles = useStyles();
  const deletions = deletionsOf(detail, useDateStyle());
  const [chosenLabel, choose] = useState<string>();
  const chosen = deletions.find(({ label }) => label === chosenLabel) ?? deletions[0];
  const hasGuests = detail.item.invites.some((invite) => invite.state === 'accepted');

  return (
    <EditorSheet
      editor={editor}
      title={`Delete “${detail.item.title}”?`}
      footer={
        <Button
          variant="danger"
          label="Delete"
          busy={editor.saving}
          onPress={() => editor.save(chosen.calls, 'Deleted.', { thenGoBack: true })}
        />
      }
    >
      {deletions.length === 1 ? (
        <Text color="supporting">{chosen.effect}</Text>
      ) : (
        <View role="radiogroup" aria-label="What to delete" style={styles.choices}>
          {deletions.map(({ label, effect }) => (
            <Card
              key={label}
              selected={label === chosen.label}
              onPress={() => choose(label)}
              style={styles.choice}
            >
              <Text variant="strong">{label}</Text>
              <Text variant="caption" color="supporting">
                {effect}
              </Text>
            </Card>
          ))}
        </View>
      )}
      {hasGuests && <Text color="supporting">Your guests will be told.</Text>}
    </EditorSheet>
  );
}

const useStyles = themedStyles(({ space }) => ({
  choices: { gap: space.sm },
  choice: { gap: 2, paddingVertical: space.md },
}));
