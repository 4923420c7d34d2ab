import type { ReactNode } from 'react';
import { errorText } from '../api/client';
import { Button, Notice, Sheet } from './ui';

interface Props {
  visible: boolean;
  title: string;
  unsaved: boolean;
  /** The mutation that `onSave` starts. */
  saving: { isPending: boolean; error: Error | null };
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet. After a failed save it stays open, with the reason and all that was typed. */
export function SaveSheet({ saving, onSave, ...sheet }: Props) {
  const footer = (
    <>
      {saving.error && <Notice tone="danger" text={errorText(saving.error)} />}
      <Button label="Save" busy={saving.isPending} onPress={onSave} />
    </>
  );
  return <Sheet footer={footer} {...sheet} />;
}
