// On a phone the return key makes a new line, and the field grows by itself. See the web twin.
import type { TextInputProps, TextStyle } from 'react-native';

export const sendKeyProps = (_send: () => void): TextInputProps => ({});

export const growWithText: TextStyle = {};
