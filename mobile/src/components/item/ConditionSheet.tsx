import { useState } from 'react';
import { Platform } from 'react-native';
import { useFields, type Fields } from '../../hooks/useFields';
import type { ItemEditor } from '../../hooks/useItemEditor';
import { removeCondition } from '../../lib/item/calls';
import {
  conditionCalls,
  conditionSchema,
  needsTemperature,
  openRules,
  savedCondition,
  type ConditionValues,
} from '../../lib/item/conditionForm';
import { units, type Condition, type Item, type Profile } from '../../lib/shared';
import { CityPicker } from '../location/CityPicker';
import { MinutesField } from '../pickers/MinutesField';
import { Button, Choices, Columns, Field, Labelled, Row, Segmented } from '../ui';
import { EditorSheet } from './EditorSheet';
import { RULE_LOOKS } from './rules';

const UNITS = units.options.map((value) => ({ value, label: `°${value}` }));
const WORDINGS = [
  { value: true, label: 'Every time' },
  { value: false, label: 'Only to warn me' },
];

type Form = Fields<ConditionValues>;

function Temperature({ form }: { form: Form }) {
  const { values } = form;
  return (
    <Columns>
      <Field
        label={values.rule === 'below_temp' ? 'Colder than' : 'Warmer than'}
        // The number pads of iOS have no minus sign.
        keyboardType={Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation'}
        value={values.degrees}
        onChangeText={form.setter('degrees')}
        error={form.errorOf('degrees')}
      />
      <Labelled label="Units">
        <Segmented label="Units" options={UNITS} value={values.units} onChange={form.setter('units')} />
      </Labelled>
    </Columns>
  );
}

function ForecastPlace({ form, known }: { form: Form; known: string | null }) {
  const [changing, setChanging] = useState(false);
  const place = form.values.city ?? known;
  return (
    <Labelled label="Forecast for" error={form.errorOf('city')}>
      <Row icon="location-outline" title={place ?? 'Choose a city'} onPress={() => setChanging(!changing)} />
      {changing && (
        <CityPicker
          onPick={(city) => {
            form.setter('city')(city.label);
            setChanging(false);
          }}
        />
      )}
    </Labelled>
  );
}

/** The item's own city wins over home. */
function knownPlace(item: Item, profile: Profile): string | null {
  if (item.lat !== null) return item.city ?? item.locationText;
  return profile.homeLat === null ? null : (profile.homeCity ?? 'Your home');
}

interface Props {
  item: Item;
  /** Null adds a new one. */
  condition: Condition | null;
  profile: Profile;
  editor: ItemEditor;
}

export function ConditionSheet({ item, condition, profile, editor }: Props) {
  const known = knownPlace(item, profile);
  const form = useFields(savedCondition(item, condition, profile), conditionSchema(known !== null));
  const { values } = form;
  const save = form.submit((valid) =>
    editor.save(conditionCalls(item, condition, valid), 'Weather check saved.'),
  );

  const buttons = (
    <Columns>
      {condition && (
        <Button
          variant="danger"
          label="Remove"
          disabled={editor.saving}
          onPress={() => editor.save([removeCondition(item, condition)], 'Weather check removed.')}
        />
      )}
      <Button label="Save" busy={editor.saving} onPress={save} />
    </Columns>
  );

  return (
    <EditorSheet editor={editor} title="Weather check" form={form} footer={buttons}>
      <Choices
        label="Check for"
        options={openRules(item, condition).map((rule) => ({ value: rule, ...RULE_LOOKS[rule] }))}
        value={values.rule}
        onChange={form.setter('rule')}
      />
      {needsTemperature(values.rule) && <Temperature form={form} />}
      <MinutesField
        label="How long before"
        presets={[10, 30, 60]}
        value={values.offsetMin}
        onChange={(minutes) => form.setter('offsetMin')(minutes ?? NaN)}
        error={form.errorOf('offsetMin')}
      />
      {values.rule !== 'any_summary' && (
        <Labelled
          label="Alert me"
          hint={
            values.alwaysAlert
              ? 'You get an alert in good weather too.'
              : 'Good weather is only noted in Chat.'
          }
        >
          <Segmented
            label="Alert me"
            options={WORDINGS}
            value={values.alwaysAlert}
            onChange={form.setter('alwaysAlert')}
          />
        </Labelled>
      )}
      <ForecastPlace form={form} known={known} />
    </EditorSheet>
  );
}
