import { useDateStyle } from '../../hooks/useDateStyle';
import { useFields } from '../../hooks/useFields';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { editCalls, editSchema, savedValues } from '../../lib/item/editForm';
import { formatDay, type Entry, type ItemDetail } from '../../lib/shared';
import { Button } from '../ui';
import { EditorSheet } from './EditorSheet';
import { WhenFields } from './WhenFields';

export function MoveSheet({
  detail,
  entry,
  editor,
}: {
  detail: ItemDetail;
  entry: Entry;
  editor: ItemEditor;
}) {
  const { today } = useDateStyle();
  const target = { detail, entry, scope: 'one' } as const;
  const form = useFields(savedValues(target), editSchema(target));
  const save = form.submit((valid) => editor.save(editCalls(target, valid), 'Moved.'));
  return (
    <EditorSheet
      editor={editor}
      title={`Move ${formatDay(entry.local, today)}`}
      form={form}
      footer={<Button label="Move" busy={editor.saving} onPress={save} />}
    >
      <WhenFields form={form} target={target} />
    </EditorSheet>
  );
}
