import { z } from 'zod';
import { useSaveProfile } from '../../api/profile';
import { useOverlay, type OverlayProps } from '../../hooks/useOverlay';
import { formatMinutes, leadMin, type Profile } from '../../lib/shared';
import { useFields } from '../../hooks/useFields';
import { MinutesField } from '../pickers/MinutesField';
import { SaveSheet } from '../SaveSheet';
import { Row, Text } from '../ui';

const LEADS = {
  eventLeadMin: {
    title: 'Event alerts',
    about: 'When to alert you ahead of each event. Reminders always alert at their own time.',
    presets: [null, 5, 10, 15, 30, 60, 1440],
  },
  weatherLeadMin: {
    title: 'Weather lead time',
    about: 'When a new weather check runs, if you don’t say. Checks that you already have stay as they are.',
    presets: [10, 30, 60, 120, 720, 1440],
  },
};
type Lead = keyof typeof LEADS;

const schema = z.object({ minutes: leadMin.nullable() });

function LeadSheet({ lead, subject: saved, ...sheet }: { lead: Lead } & OverlayProps<number | null>) {
  const { title, about, presets } = LEADS[lead];
  const save = useSaveProfile();
  const form = useFields({ minutes: saved }, schema);
  const onSave = form.submit(({ minutes }) => save.mutate({ [lead]: minutes }, { onSuccess: sheet.onClose }));

  return (
    <SaveSheet title={title} unsaved={form.unsaved} saving={save} onSave={onSave} {...sheet}>
      <Text color="supporting">{about}</Text>
      <MinutesField
        label="How long before"
        presets={presets}
        value={form.values.minutes}
        onChange={form.setter('minutes')}
        error={form.errorOf('minutes')}
      />
    </SaveSheet>
  );
}

export function LeadSetting({ lead, profile }: { lead: Lead; profile: Profile }) {
  const editor = useOverlay<number | null>();
  const minutes = profile[lead];
  return (
    <>
      <Row
        title={LEADS[lead].title}
        subtitle={minutes === null ? 'Off' : `${formatMinutes(minutes)} before`}
        onPress={() => editor.open(minutes)}
      />
      {editor.props && <LeadSheet key={editor.key} lead={lead} {...editor.props} />}
    </>
  );
}
