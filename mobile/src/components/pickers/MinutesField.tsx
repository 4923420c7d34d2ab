import { useState } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../lib/shared';
import { useTheme } from '../../theme';
import { Chip, ChipGroup, Columns, Field, Labelled } from '../ui';

interface Props {
  label: string;
  /** Null is the choice "None". */
  presets: (number | null)[];
  value: number | null;
  /** Gives NaN while what is typed is not a number, for the form to refuse. */
  onChange: (minutes: number | null) => void;
  error?: string;
}

const wholeNumber = (text: string) => (/^\s*\d*\s*$/.test(text) ? Number(text) : NaN);
const presetLabel = (minutes: number | null) =>
  minutes === null ? 'None' : formatMinutes(minutes).replace('minutes', 'min');

/** A length of time: a common one in a tap, or any other in hours and minutes. */
export function MinutesField({ label, presets, value, onChange, error }: Props) {
  const { space } = useTheme();
  const [typed, setTyped] = useState<{ hours: string; minutes: string } | null>(null);
  const isOther = typed !== null || !presets.includes(value);
  const total = value ?? 0;
  const parts = typed ?? { hours: String(Math.floor(total / 60)), minutes: String(total % 60) };

  const choose = (preset: number | null) => {
    setTyped(null);
    onChange(preset);
  };
  const type = (next: typeof parts) => {
    setTyped(next);
    onChange(wholeNumber(next.hours) * 60 + wholeNumber(next.minutes));
  };
  const digits = { inputMode: 'numeric', selectTextOnFocus: true } as const;

  return (
    <Labelled label={label} error={error}>
      <View style={{ gap: space.md }}>
        <ChipGroup label={label}>
          {presets.map((preset) => (
            <Chip
              key={String(preset)}
              label={presetLabel(preset)}
              selected={!isOther && preset === value}
              onPress={() => choose(preset)}
            />
          ))}
          <Chip label="Other" selected={isOther} onPress={() => setTyped(parts)} />
        </ChipGroup>
        {isOther && (
          <Columns>
            <Field
              {...digits}
              label="Hours"
              value={parts.hours}
              onChangeText={(hours) => type({ ...parts, hours })}
            />
            <Field
              {...digits}
              label="Minutes"
              value={parts.minutes}
              onChangeText={(minutes) => type({ ...parts, minutes })}
            />
          </Columns>
        )}
      </View>
    </Labelled>
  );
}
