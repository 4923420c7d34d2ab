import type { ReactNode } from 'react';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { Notice, Sheet } from '../ui';

interface Props {
  editor: ItemEditor;
  title: string;
  form?: { unsaved: boolean; invalid: boolean };
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet of Item detail. When a save fails, it says why above its buttons. */
export function EditorSheet({ editor, form, footer, ...rest }: Props) {
  // The field at fault may have scrolled out of sight.
  const failure = form?.invalid ? 'Not saved yet. Check the marked fields.' : editor.sheet?.failure;
  const bottom = (
    <>
      {failure ? <Notice tone="danger" text={failure} /> : null}
      {footer}
    </>
  );
  return (
    <Sheet
      visible={editor.sheet?.visible ?? false}
      onClose={editor.close}
      onHidden={editor.afterClosing}
      footer={failure || footer ? bottom : null}
      unsaved={form?.unsaved}
      {...rest}
    />
  );
}
