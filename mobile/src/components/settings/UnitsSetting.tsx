import { useProfileChoice } from '../../hooks/useProfileChoice';
import { units } from '../../lib/shared';
import { Row, Segmented } from '../ui';

const OPTIONS = units.options.map((value) => ({ value, label: `°${value}` }));

export function UnitsSetting() {
  const [chosen, choose] = useProfileChoice('units');
  return (
    <Row
      title="Temperature"
      trailing={chosen && <Segmented label="Units" options={OPTIONS} value={chosen} onChange={choose} />}
    />
  );
}
