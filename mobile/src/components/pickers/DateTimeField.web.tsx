import { useTheme } from '../../theme';
import { Labelled } from '../ui';
import type { DateTimeFieldProps } from './types';

/** The browser's own picker, since the native one draws nothing on the web. */
export function DateTimeField({ mode, label, value, onChange, error }: DateTimeFieldProps) {
  const { colors, dark, radius } = useTheme();
  return (
    <Labelled label={label} error={error}>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          height: 48,
          padding: '0 10px',
          border: `1px solid ${error ? colors.danger : colors.fieldOutline}`,
          borderRadius: radius.md,
          background: colors.inset,
          color: colors.text,
          colorScheme: dark ? 'dark' : 'light',
          font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
        }}
      />
    </Labelled>
  );
}
