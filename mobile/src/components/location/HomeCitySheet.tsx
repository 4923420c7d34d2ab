import { errorText } from '../../api/client';
import { useSaveProfile } from '../../api/profile';
import type { City } from '../../lib/shared';
import { Sheet, showToast } from '../ui';
import { CityPicker } from './CityPicker';

export function HomeCitySheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const save = useSaveProfile();
  const choose = ({ name, label, lat, lon }: City) =>
    save.mutate(
      { homeCity: label, homeLat: lat, homeLon: lon },
      {
        onSuccess: () => {
          showToast(`Weather checks now use ${name}.`, 'success');
          onClose();
        },
        onError: (error) => showToast(errorText(error), 'danger'),
      },
    );

  return (
    <Sheet visible={visible} title="Where do you live?" onClose={onClose}>
      <CityPicker onPick={choose} disabled={save.isPending} />
    </Sheet>
  );
}
