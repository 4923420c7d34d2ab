import { useState } from 'react';
import { useDateStyle } from '../../hooks/useDateStyle';
import { useFields } from '../../hooks/useFields';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { dateFieldOf, editCalls, editSchema, savedValues, type Scope } from '../../lib/item/editForm';
import { formatDay, type Entry, type ItemDetail } from '../../lib/shared';
import { MinutesField } from '../pickers/MinutesField';
import { Button, Field, Labelled, Segmented } from '../ui';
import { EditorSheet } from './EditorSheet';
import { RepeatFields } from './RepeatFields';
import { WhenFields } from './WhenFields';

const SCOPES: { value: Scope; label: string }[] = [
  { value: 'one', label: 'This one' },
  { value: 'following', label: 'From here on' },
  { value: 'all', label: 'All' },
];

interface ScopeProps {
  entry: Entry;
  hasOtherParts: boolean;
  scope: Scope;
  onChange: (scope: Scope) => void;
}

function ScopeField({ entry, hasOtherParts, scope, onChange }: ScopeProps) {
  const day = formatDay(entry.local, useDateStyle().today);
  const others = hasOtherParts ? ' The other parts of this plan keep their own times.' : '';
  const hints = {
    one: `Changes only ${day}.`,
    following: `Changes ${day} and every date after it.${others}`,
    all: `Changes every date, past ones too.${others}`,
  };
  return (
    <Labelled label="Apply to" hint={hints[scope]}>
      <Segmented label="Apply to" options={SCOPES} value={scope} onChange={onChange} />
    </Labelled>
  );
}

export function EditSheet({ detail, editor }: { detail: ItemDetail; editor: ItemEditor }) {
  const { item, selected: entry } = detail;
  const [chosenScope, setScope] = useState<Scope>('one');
  const scope = item.rrule && entry ? chosenScope : 'all';
  const target = { detail, entry, scope };
  const saved = savedValues(target);
  const form = useFields(saved, editSchema(target));
  const { values } = form;
  const dateField = dateFieldOf(target, values.frequency);
  const save = form.submit((valid) => editor.save(editCalls(target, valid), 'Saved.'));

  return (
    <EditorSheet
      editor={editor}
      title={`Edit ${item.kind}`}
      form={form}
      footer={<Button label="Save" busy={editor.saving} onPress={save} />}
    >
      {item.rrule && entry ? (
        <ScopeField
          entry={entry}
          hasOtherParts={detail.related.length > 0}
          scope={scope}
          onChange={setScope}
        />
      ) : null}
      <Field
        label="Title"
        value={values.title}
        onChangeText={form.setter('title')}
        error={form.errorOf('title')}
      />
      <WhenFields form={form} target={target} />
      {item.kind === 'event' && (
        <MinutesField
          label="Length"
          presets={[null, 30, 45, 60]}
          value={values.durationMin}
          onChange={form.setter('durationMin')}
          error={form.errorOf('durationMin')}
        />
      )}
      <Field
        label="Place"
        value={values.place}
        onChangeText={form.setter('place')}
        error={form.errorOf('place')}
      />
      {scope !== 'one' && (
        <RepeatFields
          form={form}
          date={values[dateField] || saved[dateField]}
          keptText={saved.frequency === 'kept' ? detail.scheduleText : null}
        />
      )}
    </EditorSheet>
  );
}
