import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { deliveryQuery, type Delivery } from '../api/alerts';
import { refreshAll } from '../api/cache';
import { notifier } from '../lib/notifications/notifier';
import { instant } from '../lib/shared';
import { openNotice } from '../navigation/openNotice';

/** A push's data has passed through a gateway, so it is checked before it steers the app. */
const tapData = z.object({ about: z.string(), itemId: z.guid(), originalStart: instant }).partial();

/** Keeps this phone's notifications in step with the schedule, and acts on those that arrive or are tapped. */
export function useAlerts(): Delivery | undefined {
  useEffect(
    () =>
      notifier.listen({
        onArrival: () => void refreshAll(),
        onTap: (data) => openNotice(tapData.safeParse(data).data),
      }),
    [],
  );
  return useQuery(deliveryQuery).data;
}
