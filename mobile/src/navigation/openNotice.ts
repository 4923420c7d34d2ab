import { navigator } from './routes';

interface Subject {
  about?: string;
  itemId?: string;
  originalStart?: string;
}

/** Where a tap on a system line, its banner or its notification leads, if anywhere. */
export function openerOf({ about, itemId, originalStart }: Subject = {}): (() => void) | undefined {
  if (itemId) return () => navigator.navigate('ItemDetail', { itemId, originalStart });
  if (about === 'invite') return () => navigator.navigate('Invites');
  if (about === 'friend') return () => navigator.navigate('Tabs', { screen: 'Friends' }, { pop: true });
}

/** From outside Chat, news that has no screen of its own opens Chat. */
export function openNotice(subject?: Subject): void {
  const open = openerOf(subject) ?? (() => navigator.navigate('Tabs', { screen: 'Chat' }, { pop: true }));
  if (navigator.isReady()) return open();
  const stop = navigator.addListener('ready', () => {
    stop();
    open();
  });
}
