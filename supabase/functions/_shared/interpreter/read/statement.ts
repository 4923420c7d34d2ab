// A clause with no command may state a new plan, report a change to a saved one, or only tell a story.
import { matchName, findTitleWords } from '../find/names.ts';
import type { ChangeRequest, CreateRequest, Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { ME } from '../words/fragments.ts';
import { phrase, without } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { readBuried } from './buried.ts';
import type { Clause } from './clause.ts';
import { readNews } from './news.ts';
import { planLikeness } from './stories.ts';

export const OFF_TOPIC: Request = { type: 'talk', about: 'off_topic' };

/** A statement with one of these may be about a saved item, in a wording that no reader knows. */
const SOUNDS_CHANGED = phrase(`moved|rescheduled|pushed|postponed|changed|switched|swapped|bumped|delayed
  |cancelled|can only (do|make)|running (late|behind)|new time|fit ${ME} in|(,|.|please) (update|amend)`);
/** These say so only beside the name of a saved item. */
const HINTS_AT_CHANGE = phrase(
  'now|instead|later|earlier|same day|can do|confirmed|after all|must|(needs|has) to',
);
const SURELY_CHANGED = phrase('now|instead|(,|.|please) (update|amend)');
const VERB_FOLLOWS = phrase(
  '[now] ([office] wants|says|said|leaves|departs|lands|arrives|comes|goes|opens|kicks|can|will|due)',
);
const UNCHANGED = phrase(
  'still (on|happening|going ahead|stands|the same)|(stays|remains) (as|the same|put)',
);

const LONGEST_VERB = 5;

/** The change that it would be, to the saved item whose title it shares words with. */
function possibleChange(clause: Clause, scene: Scene): { change: ChangeRequest; sure: boolean } | null {
  const { plain, typed, words } = clause;
  const name = findTitleWords(plain, scene.items);
  const { items, sure: isSaved } = matchName({ name: textOf(name) }, name.length > 0 ? scene.items : []);
  const titles = new Set(items.map(({ title }) => title));
  const ref = { name: titles.size === 1 ? [...titles].join() : textOf(name) };
  const { when, says } = new Timing(without(words, name), { expect: 'time' });
  if (!says.anything || !isSaved || titles.size === 0) return null;
  const verb = plain.slice(plain.findLastIndex((word) => name.includes(word)) + 1);
  const isNews = SURELY_CHANGED.occursIn(typed) && VERB_FOLLOWS.opens(verb);
  const sure = (isNews || (when.shift !== undefined && verb.length === 0)) && verb.length <= LONGEST_VERB;
  return { change: { type: 'change', ref, when }, sure };
}

export function readStatement(plan: CreateRequest, clause: Clause, scene: Scene): Request {
  const { words, typed, timing } = clause;
  if (UNCHANGED.occursIn(words) && !timing.says.time) return { type: 'talk', about: 'acknowledged' };
  const doubt = { type: 'doubt', text: textOf(words), plan } as const;
  const news = readNews(clause, scene);
  if (news) return news.sure ? news.change : { ...doubt, change: news.change };
  const buried = readBuried(clause, scene);
  if (buried) return buried;

  const likeness = planLikeness(clause);
  if (likeness === 'talk') return OFF_TOPIC;
  const soundsChanged = SOUNDS_CHANGED.occursIn(typed);
  const possible =
    soundsChanged || HINTS_AT_CHANGE.occursIn(without(typed, timing.wordsOf('date', 'dayPart', 'fromNow')))
      ? possibleChange(clause, scene)
      : null;
  if (possible) return possible.sure ? possible.change : { ...doubt, change: possible.change };
  if (timing.says.time && (soundsChanged || likeness === 'doubtful')) return doubt;
  return likeness === 'plan' ? plan : OFF_TOPIC;
}
