// Reads a reminder that hangs on something else: "remind me an hour before the dentist to leave".
import { withinTitle } from '../find/names.ts';
import { isExactlySaved, isKnown, isSaved } from '../find/targets.ts';
import { meansIt, type CreateRequest, type Lead } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { DAY_MIN } from '../when/hours.ts';
import { mergeWhen, type Stretch } from '../when/index.ts';
import { ME, NUDGE } from '../words/fragments.ts';
import { phrase, within, without, type Words } from '../words/phrase.ts';
import { whenOf, type Timing } from '../words/timing.ts';
import { readReference } from './reference.ts';
import { tidyTitle, titleText } from './title.ts';

export const THE_EVE = phrase('[on] the (night|evening) before');
const MOST_LEADS = 5;
const BEFORE = phrase('before');
const ANCHOR_ENDS = phrase(`to|that|about|so|,|:|[please] ${NUDGE} ${ME}`);
const LEADS_TO_TASK = phrase('to|that|about');
const ANCHOR_PADDING = phrase(
  '[it] (starts|start|begins|begin|[will] (happen|happens)|is due)|time|hand|each|every|all',
);

function findLead(plan: CreateRequest, timing: Timing, scene: Scene): (Lead & Stretch) | null {
  const eve = THE_EVE.find(timing.words);
  if (eve) return { ...eve, minutes: DAY_MIN, eve: true };
  const spans = timing.ofKind('lead').slice(0, MOST_LEADS);
  const [minutes, ...more] = spans.flatMap(({ amount }) => amount || []);
  const last = spans.at(-1);
  if (last && minutes) return { ...last, minutes, more };
  const before = plan.kind === 'reminder' && !timing.says.anything ? BEFORE.find(timing.words) : null;
  const isSavedItem =
    before && isExactlySaved(readReference(anchorAfter(before, timing.words, scene), scene).ref, scene);
  return isSavedItem ? { ...before, minutes: 0 } : null;
}

/** The words that name what the reminder comes before. A saved title may hold a "to" of its own. */
function anchorAfter(lead: Stretch, words: Words, scene: Scene): Words {
  const isInTitle = ({ from }: Stretch) =>
    from > lead.to && withinTitle(textOf(words, from - 1, from + 2), scene.items);
  const end = ANCHOR_ENDS.findAll(words).find((gap) => gap.from >= lead.to && !isInTitle(gap));
  return words.slice(lead.to, end?.from);
}

export function withLead(plan: CreateRequest, subject: Words, timing: Timing, scene: Scene): CreateRequest {
  const found = findLead(plan, timing, scene);
  if (!found) return plan;
  const { words } = timing;
  const leadWords = within(words, [found]);
  const anchorWords = anchorAfter(found, words, scene);
  // An event is never moved by a lead that hangs on nothing.
  if (plan.kind === 'event' && anchorWords.length === 0) {
    return { ...plan, unread: { text: textOf(leadWords) } };
  }

  const own = [...leadWords, ...anchorWords];
  const task = without(subject, own);
  const title = titleText(tidyTitle(LEADS_TO_TASK.after(task) ?? task, words, true));
  const anchorTitle = titleText(
    tidyTitle(ANCHOR_PADDING.cut(anchorWords.filter((word) => timing.rest.includes(word))), words, false),
  );
  const lead = { minutes: found.minutes, more: found.more, eve: found.eve };
  const request = {
    ...plan,
    title,
    when: found.eve ? mergeWhen(whenOf('in the evening'), plan.when) : plan.when,
    unread: timing.unread.some((word) => own.includes(word)) ? undefined : plan.unread,
  };

  const refer = (naming: Words) => {
    const used = new Set([...ANCHOR_PADDING.cut(naming), ...within(words, timing.spans)]);
    return readReference(
      without(words, leadWords).filter((word) => used.has(word)),
      scene,
    ).ref;
  };
  const [anchor, named] = [refer(anchorWords), refer(task)];
  // "Remind me about the meeting with Peter 15 minutes before (the meeting)" names it in the subject.
  const inSubject = named.name && (!anchor.name || title.toLowerCase().includes(anchor.name.toLowerCase()));
  const isTask = [words[words.findIndex((word) => word === task[0]) - 1], task[0]].some(
    (word) => word?.normal === 'to',
  );
  if (inSubject && (isSaved(named, scene) || (!isTask && !timing.says.time))) {
    const hung = { ...lead, anchor: named, anchorTitle: title };
    return { ...request, title: isTask ? title : '', location: undefined, lead: hung };
  }
  if (plan.kind === 'event' && !isKnown(anchor, scene)) return { ...request, unread: { text: textOf(own) } };
  if (meansIt(anchor) || !anchorTitle) return { ...request, lead };
  return { ...request, location: undefined, lead: { ...lead, anchor, anchorTitle } };
}
