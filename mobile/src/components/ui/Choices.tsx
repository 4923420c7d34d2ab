import { Chip, ChipGroup } from './Chip';
import { Labelled } from './Field';
import type { IconName } from './Icon';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled set of chips, of which one is chosen. */
export function Choices<Value>({ label, options, value, onChange }: Props<Value>) {
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}
