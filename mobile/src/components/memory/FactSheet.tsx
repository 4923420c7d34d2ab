import { z } from 'zod';
import { useEditMemory } from '../../api/memory';
import type { OverlayProps } from '../../hooks/useOverlay';
import { factText, LIMITS, type Fact } from '../../lib/shared';
import { useFields } from '../../hooks/useFields';
import { SaveSheet } from '../SaveSheet';
import { Field } from '../ui';

const schema = z.object({ text: factText });

/** Edits a fact or, without one, adds a new fact. */
export function FactSheet({ subject: fact, ...sheet }: OverlayProps<Fact | null>) {
  const edit = useEditMemory();
  const form = useFields({ text: fact?.text ?? '' }, schema);

  const save = form.submit(({ text }) => {
    if (text === fact?.text) return sheet.onClose();
    edit.mutate({ action: 'save', text, factIds: fact ? [fact.id] : [] }, { onSuccess: sheet.onClose });
  });

  return (
    <SaveSheet
      title={fact ? 'Edit fact' : 'Add a fact'}
      unsaved={form.unsaved}
      saving={edit}
      onSave={save}
      {...sheet}
    >
      <Field
        label="Fact"
        placeholder="I prefer mornings"
        hint={`${form.values.text.length} of ${LIMITS.factLength} characters. No passwords, card or health numbers.`}
        multiline
        autoFocus
        value={form.values.text}
        onChangeText={form.setter('text')}
        error={form.errorOf('text')}
      />
    </SaveSheet>
  );
}
