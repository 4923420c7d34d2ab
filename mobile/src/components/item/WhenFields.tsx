import { useProfile } from '../../api/profile';
import type { Fields } from '../../hooks/useFields';
import { dateFieldOf, type EditTarget, type EditValues } from '../../lib/item/editForm';
import { setsOwnTimes } from '../../lib/item/repeat';
import { zoneName } from '../../lib/shared';
import { DateTimeField } from '../pickers/DateTimeField';
import { Columns, Notice } from '../ui';

export function WhenFields({ form, target }: { form: Fields<EditValues>; target: EditTarget }) {
  const accountZone = useProfile().data?.timeZone;
  const { values } = form;
  const { item } = target.detail;
  const dateField = dateFieldOf(target, values.frequency);
  const isSeries = target.scope !== 'one' && values.frequency !== 'never';
  const hasOneTime = !(isSeries && values.frequency === 'kept' && setsOwnTimes(item.rrule));

  return (
    <>
      <Columns>
        <DateTimeField
          mode="date"
          label={isSeries ? 'Starts' : 'Date'}
          value={values[dateField]}
          onChange={form.setter(dateField)}
          error={form.errorOf(dateField)}
        />
        {hasOneTime && (
          <DateTimeField
            mode="time"
            label="Time"
            value={values.time}
            onChange={form.setter('time')}
            error={form.errorOf('time')}
          />
        )}
      </Columns>
      {!hasOneTime && (
        <Notice
          tone="neutral"
          icon="time-outline"
          text="The repetition sets the times. To change them, tell Brolly in Chat."
        />
      )}
      {item.timeZone !== accountZone && (
        <Notice
          tone="info"
          icon="globe-outline"
          text={`The date and time are in ${zoneName(item.timeZone)} time.`}
        />
      )}
    </>
  );
}
