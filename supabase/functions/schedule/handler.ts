// Everything that the screens ask of the server, apart from chat.
import { localAlerts } from '../_shared/alerts/local.ts';
import { editMemory } from '../_shared/assistant/memory-edit.ts';
import { undoCard } from '../_shared/assistant/undo.ts';
import { connectBackend } from '../_shared/http/backend.ts';
import { endpoint, readBody, type Handler, type HandlerSettings } from '../_shared/http/endpoint.ts';
import { searchCities } from '../_shared/places/find.ts';
import { loadItems } from '../_shared/repositories/items.ts';
import { scheduleRequest, type ScheduleReplies } from '../_shared/schemas/schedule.ts';
import { createForecaster } from '../_shared/weather/forecaster.ts';
import { showCalendar } from './calendar.ts';
import { showDetail } from './detail.ts';
import { editItems } from './edit.ts';
import { listInvites } from './invites.ts';
import { searchZones } from './zones.ts';

export function createScheduleHandler({ env, clock }: HandlerSettings): Handler {
  const { identify, service } = connectBackend(env);

  return endpoint(async (request): Promise<ScheduleReplies[keyof ScheduleReplies]> => {
    const caller = await identify(request);
    const body = await readBody(request, scheduleRequest);
    const now = clock();

    switch (body.op) {
      case 'calendar':
        return showCalendar(body, caller);
      case 'detail':
        return showDetail(body, { caller, now, forecaster: createForecaster(env) });
      case 'edit':
        return editItems(body, { caller, service, now });
      case 'undo':
        return undoCard(body.messageId, { caller, service, now });
      case 'memory':
        return editMemory(body.args, { caller, service, now });
      case 'invites':
        return listInvites(caller, now);
      case 'alerts': {
        const { user, items } = await loadItems(caller.db, now);
        return localAlerts({ items, viewer: user, now, env, hasToken: body.hasToken });
      }
      case 'zones':
        return { zones: searchZones(body.query, now) };
      case 'cities':
        return { cities: searchCities(body.query) };
    }
  });
}
