import { chatRows } from './chatRows';
import {
  EMPTY_TRANSCRIPT,
  newestPart,
  PAGE_SIZE,
  withNewestPage,
  withOlderPage,
  withReply,
} from './transcript';

const message = (seq, more = {}) => ({
  id: `m${seq}`,
  seq,
  clientId: `c${seq}`,
  role: 'system',
  text: `Line ${seq}`,
  actionJson: null,
  state: 'sent',
  createdAt: '2027-01-12T10:00',
  ...more,
});
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => message(from + index));
const pageEndingAt = (seq) => range(Math.max(1, seq - PAGE_SIZE + 1), seq);
const seqs = ({ messages }) => messages.map(({ seq }) => seq);
const opened = (page) => withNewestPage(EMPTY_TRANSCRIPT, page);

function scrolledToStart(transcript) {
  if (!transcript.hasOlder) return transcript;
  const [before] = seqs(transcript);
  return scrolledToStart(withOlderPage(transcript, before, pageEndingAt(before - 1)));
}

describe('the transcript', () => {
  test.each([0, 1, 27, 28, 29, 30, 100])(
    'misses none of %i lines written between a page and a reply',
    (lines) => {
      const last = 52 + lines;
      const replied = withReply(opened(pageEndingAt(50)), range(last - 1, last));
      expect(scrolledToStart(withNewestPage(replied, pageEndingAt(last))).messages).toEqual(range(1, last));
    },
  );

  test('takes in a line that committed after a later one', () => {
    expect(seqs(withNewestPage(opened([message(1), message(3)]), range(1, 3)))).toEqual([1, 2, 3]);
  });

  test('keeps a reply that is newer than the page', () => {
    expect(seqs(withNewestPage(withReply(EMPTY_TRANSCRIPT, range(2, 3)), range(1, 1)))).toEqual([1, 2, 3]);
  });

  test('drops an older page that no longer joins on', () => {
    const movedOn = withNewestPage(opened(pageEndingAt(100)), pageEndingAt(200));
    expect(withOlderPage(movedOn, 71, pageEndingAt(70))).toBe(movedOn);
  });

  test('is saved in part, and the rest can be paged in again', () => {
    const saved = newestPart(scrolledToStart(opened(pageEndingAt(500))));
    expect(saved.messages).toEqual(range(441, 500));
    expect(scrolledToStart(saved).messages).toHaveLength(500);
  });
});

describe('the rows of Chat', () => {
  const entry = { clientId: 'c1', text: 'hi', sentAt: '2027-01-12T10:00', timeZone: 'UTC', status: 'queued' };
  const question = message(2, { role: 'assistant', actionJson: { chips: ['9:00'] } });
  const outline = (messages, outbox = [], waiting = false) =>
    chatRows(opened(messages), outbox, waiting).map((row) => row.status ?? row.type);

  test('show typing while sending, and not while waiting', () => {
    expect(outline([], [entry])).toEqual(['sending', 'typing']);
    expect(outline([], [entry], true)).toEqual(['waiting']);
  });

  test('show a message once when both the server and the outbox have it', () => {
    const failed = message(1, { role: 'user', state: 'failed' });
    expect(outline([message(1, { role: 'user' }), question], [entry], true)).toEqual(['sent', 'reply']);
    expect(outline([failed, message(2)], [{ ...entry, status: 'failed' }])).toEqual(['failed', 'system']);
    expect(outline([failed, message(2)], [entry], true)).toEqual(['system', 'waiting']);
  });

  test('keep chips through an alert, but not through an answer or a new chat', () => {
    const isOpen = (after, outbox = []) => chatRows(opened([question, ...after]), outbox, false)[0].open;
    expect(isOpen([message(3)])).toBe(true);
    expect(isOpen([], [entry])).toBe(false);
    expect(isOpen([message(3, { actionJson: { notice: { about: 'new_chat' } } })])).toBe(false);
  });

  test('offer starters until something is said in the present chat', () => {
    const newChat = message(3, { actionJson: { notice: { about: 'new_chat' } } });
    expect(outline([message(1)])).toEqual(['system', 'starters']);
    expect(outline([message(1)], [entry])).not.toContain('starters');
    expect(outline([question, message(3)])).not.toContain('starters');
    expect(outline([question, newChat, message(4)]).at(-1)).toBe('starters');
  });

  test('mark the first message of each day', () => {
    const messages = [message(1, { createdAt: '2027-01-11T23:59' }), question, message(3)];
    expect(chatRows(opened(messages), [], false).map(({ day }) => day)).toEqual([
      '2027-01-11',
      '2027-01-12',
      undefined,
    ]);
  });
});
