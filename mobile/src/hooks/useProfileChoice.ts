import { errorText } from '../api/client';
import { useProfile, useSaveProfile, type ProfileChanges } from '../api/profile';
import { showToast } from '../components/ui';
import type { Profile } from '../lib/shared';

/** A setting that one tap saves. It shows the choice at once, and goes back with the reason if saving fails. */
export function useProfileChoice<Name extends keyof ProfileChanges>(name: Name) {
  const profile = useProfile().data;
  const save = useSaveProfile();
  const choose = (value: Profile[Name]) =>
    save.mutate({ [name]: value }, { onError: (error) => showToast(errorText(error), 'danger') });
  return [save.isPending ? save.variables[name] : profile?.[name], choose] as const;
}
