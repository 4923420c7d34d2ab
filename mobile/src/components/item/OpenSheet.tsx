import { useProfile } from '../../api/profile';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { ConditionSheet } from './ConditionSheet';
import { DeleteSheet } from './DeleteSheet';
import { EditSheet } from './EditSheet';
import { InviteSheet } from './InviteSheet';
import { LeaveSheet } from './LeaveSheet';
import { MoveSheet } from './MoveSheet';

export function OpenSheet({ editor }: { editor: ItemEditor }) {
  const profile = useProfile().data;
  if (!editor.sheet) return null;
  const { task, seen } = editor.sheet;
  switch (task.name) {
    case 'edit':
      return <EditSheet detail={seen} editor={editor} />;
    case 'move':
      return <MoveSheet detail={seen} entry={task.entry} editor={editor} />;
    case 'condition':
      return (
        profile && (
          <ConditionSheet item={seen.item} condition={task.condition} profile={profile} editor={editor} />
        )
      );
    case 'invite':
      return <InviteSheet item={seen.item} editor={editor} />;
    case 'leave':
      return <LeaveSheet detail={seen} editor={editor} />;
    case 'delete':
      return <DeleteSheet detail={seen} editor={editor} />;
  }
}
