import type { ReactNode, Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, useTheme } from '../../theme';
import { Text } from './Text';

interface Labelling {
  label: string;
  error?: string | null;
  hint?: string;
}

/** Puts a label above any input, and its error or hint beneath. */
export function Labelled({ label, error, hint, children }: Labelling & { children: ReactNode }) {
  const styles = useFieldStyles();
  const note = error || hint;
  return (
    <View style={styles.group}>
      <Text variant="label" color="supporting">
        {label}
      </Text>
      {children}
      {note ? (
        <Text variant="caption" color={error ? 'danger' : 'faint'} role={error ? 'alert' : undefined}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

interface Props extends Labelling, TextInputProps {
  ref?: Ref<TextInput>;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
}

export function Field({ label, error, hint, trailing, style, ...input }: Props) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.faint}
          style={[
            styles.box,
            styles.value,
            input.multiline && styles.multiline,
            Boolean(trailing) && styles.beforeTrailing,
            Boolean(error) && styles.invalid,
            style,
          ]}
          {...input}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Labelled>
  );
}

export const useFieldStyles = themedStyles(({ colors, space, radius, touch }) => ({
  group: { gap: 6 },
  box: {
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    outlineColor: colors.accent,
    backgroundColor: colors.inset,
  },
  value: { fontSize: 16, color: colors.text },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
  beforeTrailing: { paddingRight: touch + space.xs },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
}));
