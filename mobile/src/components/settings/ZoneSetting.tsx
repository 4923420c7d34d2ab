import { useState } from 'react';
import { View } from 'react-native';
import { errorText } from '../../api/client';
import { useSaveProfile } from '../../api/profile';
import { useZones } from '../../api/zones';
import { useDateStyle } from '../../hooks/useDateStyle';
import { useOverlay, type OverlayProps } from '../../hooks/useOverlay';
import { usePausedText } from '../../hooks/usePausedText';
import { formatTime, timeOf } from '../../lib/shared';
import { useDevice } from '../../stores/device';
import { useTheme } from '../../theme';
import { Field, Notice, QueryView, Row, Sheet, Text } from '../ui';

const spaced = (timeZone: string) => timeZone.replaceAll('_', ' ');

interface Picking {
  chosen: string | null | undefined;
  onPick: (timeZone: string) => void;
}

function ZoneRows({ zones, chosen, onPick }: Picking & { zones: { timeZone: string; note: string }[] }) {
  const { space } = useTheme();
  return (
    <View role="radiogroup" aria-label="Time zones" style={{ gap: space.sm }}>
      {zones.map(({ timeZone, note }) => (
        <Row
          key={timeZone}
          title={spaced(timeZone)}
          subtitle={note}
          selected={timeZone === chosen}
          onPress={() => onPick(timeZone)}
        />
      ))}
    </View>
  );
}

function Matches({ search, ...picking }: Picking & { search: string }) {
  const query = useZones(search);
  const { clock24 } = useDateStyle();
  if (query.data?.length === 0) {
    return (
      <Text role="status" color="supporting">
        No time zone matches. Try a large city nearby, or the country.
      </Text>
    );
  }
  return (
    <QueryView query={query} skeletonRows={2}>
      {(matches) => (
        <ZoneRows
          zones={matches.map(({ timeZone, place, local }) => ({
            timeZone,
            note: `${formatTime(timeOf(local), clock24)} ${place ? `in ${place}` : 'now'}`,
          }))}
          {...picking}
        />
      )}
    </QueryView>
  );
}

function ZoneSheet({ subject: saved, ...sheet }: OverlayProps<string | null>) {
  const deviceZone = useDevice((device) => device.timeZone);
  const save = useSaveProfile();
  const [typed, setTyped] = useState('');
  const search = usePausedText(typed);
  const picking: Picking = {
    chosen: save.isIdle || save.isError ? saved : save.variables.timeZone,
    onPick: (timeZone) => save.mutate({ timeZone }, { onSuccess: sheet.onClose }),
  };

  return (
    <Sheet
      title="Time zone"
      footer={save.error && <Notice tone="danger" text={errorText(save.error)} />}
      {...sheet}
    >
      <Field
        label="Search"
        placeholder="City, country or zone"
        hint="Plans that you already have keep their own zone."
        maxLength={120}
        autoCorrect={false}
        enterKeyHint="search"
        value={typed}
        onChangeText={setTyped}
      />
      {search ? (
        <Matches search={search} {...picking} />
      ) : (
        <ZoneRows zones={[{ timeZone: deviceZone, note: 'This device’s zone' }]} {...picking} />
      )}
    </Sheet>
  );
}

export function ZoneSetting({ timeZone }: { timeZone: string | null }) {
  const picker = useOverlay<string | null>();
  return (
    <>
      <Row title="Time zone" subtitle={timeZone && spaced(timeZone)} onPress={() => picker.open(timeZone)} />
      {picker.props && <ZoneSheet key={picker.key} {...picker.props} />}
    </>
  );
}
