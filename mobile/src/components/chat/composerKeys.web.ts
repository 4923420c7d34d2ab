import type { KeyboardEvent } from 'react';

/** Enter sends and Shift+Enter makes a new line. An Enter that ends an IME word does neither. */
export const sendKeyProps = (send: () => void) => ({
  rows: 1,
  enterKeyHint: 'send',
  onKeyPress: (event: KeyboardEvent) => {
    if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    send();
  },
});

export const growWithText = { fieldSizing: 'content' };
