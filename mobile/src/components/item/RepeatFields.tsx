import type { Fields } from '../../hooks/useFields';
import type { EditValues } from '../../lib/item/editForm';
import {
  chosenDays,
  DAY_CODES,
  fittingMonthlyOn,
  FREQUENCY_UNITS,
  hasInterval,
  monthlyChoices,
  type Repeat,
} from '../../lib/item/repeat';
import { addDays, capitalised, WEEKDAYS, type LocalDate } from '../../lib/shared';
import { DateTimeField } from '../pickers/DateTimeField';
import { Chip, ChipGroup, Choices, Field, Labelled } from '../ui';

const FREQUENCIES: { value: Repeat['frequency']; label: string }[] = [
  { value: 'never', label: 'Never' },
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
  { value: 'YEARLY', label: 'Yearly' },
];
const ENDINGS = [
  { value: false, label: 'No end' },
  { value: true, label: 'On a date' },
];

interface Props {
  form: Fields<EditValues>;
  /** The day that the pattern starts from. */
  date: LocalDate;
  /** The saved pattern in words, when it is richer than these fields. */
  keptText: string | null;
}

function Weekdays({ form, date }: Omit<Props, 'keptText'>) {
  const chosen = chosenDays(form.values.weekdays, date);
  const toggle = (toggled: string) => {
    const days = DAY_CODES.filter((code) => chosen.includes(code) !== (code === toggled));
    form.setter('weekdays')(days.join(','));
  };
  return (
    <Labelled label="On" error={form.errorOf('weekdays')}>
      <ChipGroup>
        {DAY_CODES.map((code, weekday) => (
          <Chip
            key={code}
            role="checkbox"
            label={capitalised(code.toLowerCase())}
            aria-label={WEEKDAYS[weekday]}
            selected={chosen.includes(code)}
            onPress={() => toggle(code)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}

function Ending({ form, date }: Omit<Props, 'keptText'>) {
  const { values } = form;
  const setLastDay = form.setter('lastDay');
  // An old series' suggested end must not lie in the past, so it counts from the occurrence in hand.
  const suggestion = () => addDays(values.date > date ? values.date : date, 28);
  return (
    <>
      <Choices
        label="Ends"
        options={ENDINGS}
        value={values.lastDay !== null}
        onChange={(ends) => setLastDay(ends ? (values.lastDay ?? suggestion()) : null)}
      />
      {values.lastDay !== null && (
        <DateTimeField
          mode="date"
          label="Last day"
          value={values.lastDay}
          onChange={setLastDay}
          error={form.errorOf('lastDay')}
        />
      )}
    </>
  );
}

export function RepeatFields({ form, date, keptText }: Props) {
  const { frequency, interval, monthlyOn } = form.values;
  return (
    <>
      <Choices
        label="Repeats"
        options={keptText ? [{ value: 'kept', label: keptText }, ...FREQUENCIES] : FREQUENCIES}
        value={frequency}
        onChange={form.setter('frequency')}
      />
      {frequency === 'WEEKLY' && <Weekdays form={form} date={date} />}
      {frequency === 'MONTHLY' && (
        <Choices
          label="On"
          options={monthlyChoices(date)}
          value={fittingMonthlyOn(monthlyOn, date)}
          onChange={form.setter('monthlyOn')}
        />
      )}
      {hasInterval(frequency) && (
        <Field
          label={`Every how many ${FREQUENCY_UNITS[frequency]}s`}
          inputMode="numeric"
          selectTextOnFocus
          value={interval}
          onChangeText={form.setter('interval')}
          error={form.errorOf('interval')}
        />
      )}
      {frequency !== 'never' && <Ending form={form} date={date} />}
    </>
  );
}
