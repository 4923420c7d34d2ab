import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 200;

/** What was typed, as of the last pause. A search then asks once for a word, not once for each letter. */
export function usePausedText(typed: string): string {
  const [paused, setPaused] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  return paused;
}
