import type { Instant, LocalAlert } from '../shared';

/** `blocked` can only be changed in the system's settings. */
export type Permission = 'granted' | 'askable' | 'blocked';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Stored with it, so that a tap can open the item and the next sync can tell what has changed. */
  data: {
    about: 'alert';
    itemId: string;
    originalStart: Instant;
    fireAt: Instant;
    weather?: LocalAlert['weather'];
  };
}

/** What Brolly needs of the platform's notifications. */
export interface Notifier {
  permission(): Promise<Permission>;
  /** Shows the system's prompt or, once that is used up, its settings. */
  askPermission(): Promise<void>;
  /** Null where this device cannot get a push token just now. */
  pushToken(): Promise<string | null>;
  /** Makes the token useless, also to a server that could not be told. */
  dropPushToken(): Promise<void>;
  pending(): Promise<LocalNotification[]>;
  /** Replaces a pending one with the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes all, both pending and on show. */
  clear(): Promise<void>;
  /** `onTap` also gets the tap that launched the app. Returns the function that stops it. */
  listen(listeners: { onArrival: () => void; onTap: (data: unknown) => void }): () => void;
}
