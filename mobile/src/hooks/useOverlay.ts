import { useState } from 'react';
import { newId } from '../lib/newId';

export interface OverlayProps<Subject> {
  subject: Subject;
  visible: boolean;
  onClose: () => void;
}

/**
 * A sheet or dialog about something. The subject stays while it slides away, and `key` gives
 * each opening a fresh form.
 */
export function useOverlay<Subject = void>() {
  const [shown, setShown] = useState<{ subject: Subject; visible: boolean } | null>(null);
  const [key, setKey] = useState('');

  const open = (subject: Subject) => {
    setShown({ subject, visible: true });
    setKey(newId());
  };
  const onClose = () => setShown((last) => last && { ...last, visible: false });

  return { open, key, props: shown && { ...shown, onClose } };
}
