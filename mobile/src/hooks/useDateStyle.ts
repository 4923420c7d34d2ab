import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useMemo } from 'react';
import { profileQuery } from '../api/profile';
import { timeZone as timeZoneName, type DateStyle, type LocalDate } from '../lib/shared';
import { useDevice } from '../stores/device';

function dateIn(timeZone: string, at: number): LocalDate {
  const digits = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Date(at).toLocaleDateString('en-US', digits).split('/');
  return `${year}-${month}-${day}`;
}

/** The phone's clock style, and today in the account's zone. It rolls over at midnight. */
export function useDateStyle(): DateStyle {
  const accountZone = useQuery({ ...profileQuery, enabled: false }).data?.timeZone;
  const clock24 = useDevice((device) => device.clock24);
  const today = useDevice(({ timeZone, minute }) => {
    // An older phone may not know a zone that the server does.
    const isElsewhere =
      accountZone && accountZone !== timeZone && timeZoneName.safeParse(accountZone).success;
    return isElsewhere ? dateIn(accountZone, minute) : format(minute, 'yyyy-MM-dd');
  });
  return useMemo(() => ({ clock24, today }), [clock24, today]);
}
