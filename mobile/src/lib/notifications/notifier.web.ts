// A browser gets no pushes. It shows notifications from a tab in the background; in front, the banner does.
import { BrollyError, DAY } from '../shared';
import type { LocalNotification, Notifier, Permission } from './types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;
/** A longer timer would overflow and fire at once. A later sync sets it. */
const LONGEST_TIMER = 24 * DAY;

const timers = new Map<string, { notification: LocalNotification; timer: ReturnType<typeof setTimeout> }>();
let listeners: Parameters<Notifier['listen']>[0] | undefined;

const permission = async (): Promise<Permission> =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'blocked';

async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id)?.timer);
  timers.delete(id);
}

function show({ id, title, body, data }: LocalNotification): void {
  timers.delete(id);
  listeners?.onArrival();
  if (!document.hidden) return;
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    listeners?.onTap(data);
  };
}

export const notifier: Notifier = {
  permission,
  async askPermission() {
    if ((await permission()) === 'blocked') {
      throw new BrollyError('refused', 'Allow notifications for this site in your browser’s settings.');
    }
    await Notification.requestPermission();
  },
  pushToken: async () => null,
  dropPushToken: async () => {},
  pending: async () => [...timers.values()].map(({ notification }) => notification),
  async schedule(notification) {
    await cancel(notification.id);
    const wait = Date.parse(notification.data.fireAt) - Date.now();
    if (wait > LONGEST_TIMER) return;
    timers.set(notification.id, { notification, timer: setTimeout(() => show(notification), wait) });
  },
  cancel,
  async clear() {
    await Promise.all([...timers.keys()].map(cancel));
  },
  listen(given) {
    listeners = given;
    return () => {
      listeners = undefined;
    };
  },
};
