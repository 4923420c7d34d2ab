// A clause with details and no subject of its own belongs to the request beside it.
import { meansIt, type ChangeRequest, type CreateRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { mergeWhen, says } from '../when/index.ts';
import { phrase } from '../words/phrase.ts';
import { NO_TIME } from '../words/timing.ts';
import { amend } from './amend.ts';
import { readCreate } from './create.ts';
import { isIdea, type Said } from './join-plans.ts';
import { referring, type Rule } from './join-rule.ts';
import { isSpeech } from './stories.ts';
import { PLAN_STATEMENT } from './title.ts';

export const BUT = phrase('but');
const HAS_PLAN = phrase(PLAN_STATEMENT);

const isExcuse = ({ request, clause }: Said, { focus }: Scene): boolean =>
  focus !== null &&
  request.type === 'create' &&
  request.form !== 'command' &&
  isSpeech(clause.words) &&
  !clause.needs &&
  !HAS_PLAN.opens(clause.words);

function bothChanges(earlier: ChangeRequest, later: ChangeRequest): ChangeRequest {
  const {
    title = earlier.title,
    location = earlier.location,
    longerMin = earlier.longerMin,
    unread = earlier.unread,
  } = later;
  const ref = { ...earlier.ref, scope: later.ref.scope ?? earlier.ref.scope };
  return { ...earlier, ref, title, location, longerMin, unread, when: mergeWhen(earlier.when, later.when) };
}

function moreAboutNew(first: Said<CreateRequest>, second: Said<ChangeRequest>): Said[] | null {
  const [plan, details] = [first.request, second.request];
  const [known, added] = [says(plan.when), says(details.when)];
  const { link, typed, words } = second.clause;
  // In a pasted list, a day on a line of its own heads what follows.
  if (link === 'line' && known.day && !added.time) return null;
  // "…at 5, and again at 6", "…on Monday. Also Wednesday."
  const isFurther =
    (known.time && added.time) || (known.day && added.day) || (known.repeat && (added.repeat || added.day));
  if (details.adds && isFurther) return [first, { ...second, request: amend(plan, details) }];
  // "Mondays at 4, but it's 5 in February" holds for only a part of the series.
  const isPartial = known.repeat && added.day && BUT.opens(typed);
  return [
    { ...first, request: isPartial ? { ...plan, unread: { text: textOf(words) } } : amend(plan, details) },
  ];
}

/** "… It will be at the pool", "I can't make the dentist, move it to Friday". */
export const moreAboutIt: Rule = (first, second, scene) => {
  const [earlier, later] = [first.request, second.request];
  if (!('ref' in later) || !meansIt(later.ref)) return null;
  if (earlier.type === 'question' && later.type === 'question' && earlier.ref.name) {
    return [referring(second, later, earlier.ref)];
  }
  const isBare = later.type === 'change' && later.bare === true;
  // "Scratch that, 7pm" removes nothing.
  if (earlier.type === 'remove' && isBare && meansIt(earlier.ref)) {
    return [{ ...second, request: { ...later, corrects: true } }];
  }
  if (earlier.type === 'remove' && !isBare && (later.type === 'remove' || later.type === 'change')) {
    return [referring(second, later, earlier.ref)];
  }
  if (later.type !== 'change') return null;
  if (earlier.type === 'doubt' && earlier.change) {
    return [{ ...first, request: bothChanges(earlier.change, later) }];
  }
  if (isIdea(earlier) && (later.leadMin || second.clause.timing.ofKind('shift').length > 0)) return [second];
  // "They've just texted, it's 3:30" corrects the last item.
  if (isIdea(earlier) && (!says(later.when).day || later.when.sameTime) && isExcuse(first, scene))
    return [second];
  if (earlier.type === 'create') {
    return moreAboutNew({ ...first, request: earlier }, { ...second, request: later });
  }
  if (earlier.type === 'change') return [{ ...first, request: bothChanges(earlier, later) }];
  if (earlier.type !== 'talk') return isBare ? [first] : null;
  // "Bought tickets for the panto! It's on Friday at 7": the story names it.
  const isNamed =
    isBare &&
    earlier.about === 'off_topic' &&
    !later.corrects &&
    !first.clause.expect &&
    !first.clause.timing.says.anything;
  return isNamed && says(later.when).time && (says(later.when).day || says(later.when).repeat)
    ? [{ ...first, request: amend(readCreate(first.clause, scene), later) }]
    : null;
};

/** "Tomorrow at 5. Dentist." */
export const timeBeforePlan: Rule = ({ request: earlier, clause }, second, scene) => {
  const later = second.request;
  if (earlier.type !== 'change' || !earlier.bare || clause.expect || later.type !== 'create' || later.lead) {
    return null;
  }
  if (!says(earlier.when).day && isExcuse(second, scene)) return null;
  if (says(later.when).time && says(earlier.when).time) return null;
  return [
    { ...second, request: amend(later, earlier), day: says(earlier.when).time ? undefined : earlier.when },
  ];
};

/** Merges a question with the filter that follows it: "What's on tomorrow? Anything in the morning?". */
export const mergeQuestions: Rule = (first, second) => {
  const [earlier, later] = [first.request, second.request];
  if (earlier.type !== 'question' || later.type !== 'question' || earlier.freeSlotMin || later.wants)
    return null;
  const [{ when }, { ref }] = [earlier.ref, later];
  if (!when || !says(when).day || ref.next || (ref.when && says(ref.when).day)) return null;
  if (!ref.name && !ref.sort && !ref.when) return later.focus ? null : [first];
  return earlier.ref.name
    ? null
    : [referring(second, later, { ...ref, when: mergeWhen(when, ref.when ?? NO_TIME) })];
};
