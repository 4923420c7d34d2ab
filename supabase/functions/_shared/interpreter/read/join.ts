// People spread one request over several clauses: "I need to pay the invoice tonight, remind me at 7."
import type { Item } from '../../schemas/item.ts';
import { matchName, resemblesTitle, findTitleWords } from '../find/names.ts';
import { groupPlans, isExactlySaved, isKnown, isSaved } from '../find/targets.ts';
import { meansIt, withReference, type Reference } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { textOf } from '../text/tokenise.ts';
import { says } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { Timing } from '../words/timing.ts';
import { clauseOf } from './clause.ts';
import { readCreate } from './create.ts';
import { BUT, moreAboutIt, timeBeforePlan, mergeQuestions } from './join-details.ts';
import { isIdea, joinPlans, withTopic, type Said } from './join-plans.ts';
import { isAside, referring, type Rule } from './join-rule.ts';
import { readReference } from './reference.ts';
import { readClause } from './request.ts';
import { isPast, isSpeech } from './stories.ts';
import { NOTIFY } from './weather/forms.ts';
import { holdsSignal } from './weather/signals.ts';

const VERB = phrase('cancel|delete|remove|skip|move|reschedule|change|push|shift');
const LIMITING = phrase(
  "not|no|never|don't|doesn't|won't|isn't|can't|closed|off|away|break|breaks|pause|pauses|skip|skips",
);
const REPORTING = phrase('called|rang|phoned|texted|emailed|messaged|moved|changed|rescheduled|postponed');
const REMEMBER_IT = phrase('(remember|note) (it|that|this)|(keep|bear) (it|that|this) in mind');
const COUNTING = phrase('# [more] (sessions|classes|lessons|visits|weeks)');
const LAST_ONE = phrase('last (week|one|~day)|yesterday');
const UNKNOWN_CHECK = phrase(`${NOTIFY} (if|unless) (it|it's|there's)`);
const NOW = phrase('now|instead');
const DIGITS = phrase('#');
const IF = phrase('if|unless|in case');
const HAVING_DONE = phrase(
  "[i|we|i've|we've] [have] [already|just] (went to|been to|did|done|got|bought|paid|think|have)|already",
);

/**
 * "Yoga every Tuesday at 6pm. Not in the holidays, though." The limit is quoted back, and never lost as
 * chatter.
 */
const limitInAside: Rule = (first, second, scene) => {
  const [{ request }, { clause }] = [first, second];
  const findsNothing = second.request.type === 'remove' && !isKnown(second.request.ref, scene);
  const isUnknownCheck = UNKNOWN_CHECK.opens(clause.words);
  const isExtra = isAside(second.request) || findsNothing || isUnknownCheck;
  if (request.type !== 'create' || isIdea(request) || !isExtra) return null;
  if (clause.timing.says.time || clause.words.length === 0) return null;
  const { unread } = new Timing([...first.clause.words, ...clause.words]);
  const limits =
    unread.some((word) => clause.words.includes(word)) ||
    COUNTING.occursIn(clause.words) ||
    (LAST_ONE.occursIn(clause.words) &&
      request.when.timings.some(({ repeat }) => (repeat?.every?.count ?? 1) > 1) &&
      !says(request.when).day) ||
    ((clause.timing.says.anything || DIGITS.occursIn(clause.words)) &&
      (LIMITING.occursIn(clause.words) || BUT.opens(clause.typed)));
  const isCheck =
    isUnknownCheck ||
    clause.timing.ofKind('lead').length > 0 ||
    (IF.occursIn(clause.words) && holdsSignal(clause.words));
  return (limits && says(request.when).repeat) || isCheck
    ? [{ ...first, request: { ...request, unread: { text: textOf(clause.words) } } }]
    : null;
};

/** A date beside a series with an interval and no start may set its phase, so it must not be discarded. */
const flagPossibleStart: Rule = (first, { request: later, clause }) => {
  const { request } = first;
  if (request.type !== 'create' || request.when.start) return null;
  const hasInterval = request.when.timings.some(
    ({ repeat, days }) => (repeat?.every?.count ?? 1) > 1 && !days,
  );
  const { day, time } = clause.timing.says;
  const isStatement = isAside(later) || (later.type === 'create' && later.form !== 'command');
  return hasInterval && day && !time && isStatement
    ? [{ ...first, request: { ...request, unread: { text: textOf(clause.words) } } }]
    : null;
};

/** "Delete the reminder, we went to Costco." */
const nameInReason: Rule = (first, second, scene) => {
  const { request } = first;
  if (request.type !== 'remove' || request.ref.name || request.ref.when || request.ref.many) return null;
  if (!isAside(second.request)) return null;
  const ref = { ...request.ref, name: readReference(HAVING_DONE.cut(second.clause.plain), scene).ref.name };
  return ref.name && isSaved(ref, scene) ? [referring(first, request, ref)] : null;
};

/** "Tennis: cancel Saturday" cancels nothing but the tennis. */
const topicBefore: Rule = (first, second, scene) => {
  const { request } = second;
  if ((request.type !== 'remove' && request.type !== 'change') || !isAside(first.request)) return null;
  const { ref } = request;
  if (ref.name || ref.many || meansIt(ref) || first.clause.timing.says.anything) return null;
  const named = { ...ref, name: readReference(first.clause.words, scene).ref.name };
  return named.name && isKnown(named, scene) ? [referring(second, request, named)] : null;
};

/** "I have the dentist on Thursday, remind me an hour before" makes no second dentist. */
const leadOnSaved: Rule = (first, second, scene) => {
  const { request } = second;
  if (request.type !== 'create' || !request.lead || request.lead.anchor || !isAside(first.request)) {
    return null;
  }
  const { ref } = readReference(first.clause.words, scene);
  return isExactlySaved(ref, scene) ? [{ ...second, request: withReference(request, ref) }] : null;
};

/** "I prefer afternoons, please remember it." */
const factBefore: Rule = (first, { clause }) => {
  if (!REMEMBER_IT.covers(clause.words) || first.clause.timing.says.time || first.clause.timing.says.day)
    return null;
  return first.request.type === 'memory' || isAside(first.request)
    ? [{ ...first, request: { type: 'memory', action: 'save', text: textOf(first.clause.words) } }]
    : null;
};

const twoPlans: Rule = (first, second, scene) => {
  const later = second.request;
  if (later.type !== 'create') return null;
  // "Our anniversary is 14 June, remind me every year at 9" is one request, and no fact to remember.
  const isSubject =
    first.request.type === 'memory' &&
    first.clause.timing.says.day &&
    later.kind === 'reminder' &&
    second.clause.link !== 'and' &&
    !says(later.when).day;
  const isStory =
    first.request.type === 'talk' &&
    first.request.about === 'off_topic' &&
    !later.title &&
    !later.alarm &&
    !isPast(first.clause);
  const topic =
    isAside(first.request) &&
    !first.clause.timing.says.anything &&
    withTopic(first, { ...second, request: later });
  if (topic) return [topic];
  const earlier = isSubject || isStory ? readCreate(first.clause, scene) : first.request;
  return earlier.type === 'create'
    ? joinPlans({ ...first, request: earlier }, { ...second, request: later })
    : null;
};

/** "Priya's coming too, invite her". */
const guestBefore: Rule = (first, second, scene) => {
  const { request } = second;
  if (request.type !== 'invite' || !isAside(first.request) || request.around) return null;
  const told = { ...second, request: { ...request, around: textOf(first.clause.words) } };
  return antecedent(first, told, scene) ?? [first, told];
};

/** Reduces `words` to the title words of the one item that matches: "they took me off the statin". */
function findAntecedent(words: Words, { sort }: Reference, scene: Scene): Reference {
  const { ref } = readReference(words, scene);
  const { items, sure } = matchName(ref, scene.items);
  const fits = (item: Item) =>
    resemblesTitle(ref.name, item) &&
    ((sure && isSpeech(words)) || (sort === 'reminder' && item.kind === sort));
  const isClear = groupPlans(items).length === 1 && items.every(fits);
  return isClear ? { ...ref, name: textOf(findTitleWords(words, items)) || ref.name } : ref;
}

/** "I have a meeting with Frank on the 1st, can you delete that?" */
const antecedent: Rule = (first, second, scene) => {
  const { request } = second;
  if (!('ref' in request) || !meansIt(request.ref) || !isAside(first.request)) return null;
  // "The vet called, now it's 11:40" is news. "Tennis, it's on Sunday at 3" may be another game.
  const isNews = REPORTING.occursIn(first.clause.words) || NOW.occursIn(second.clause.typed);
  if (request.type === 'change' && request.bare && !isNews) return null;
  const ref = findAntecedent(HAVING_DONE.cut(first.clause.words), request.ref, scene);
  // What is not found must not fall back on deleting whatever was last talked about.
  const removes =
    request.type === 'remove' && (ref.name || ref.sort) && (first.request.type === 'create' || !scene.focus);
  const isReason = isIdea(first.request) && scene.focus !== null;
  return isSaved(ref, scene) || (removes && !isReason) ? [referring(second, request, ref)] : null;
};

/** "Move the dentist to Friday and the gym to 7". */
const sharedVerb: Rule = (first, second, scene) => {
  const verb = first.clause.plain.slice(0, VERB.lengthAt(first.clause.plain, 0));
  if (verb.length === 0 || second.request.type !== 'create' || second.request.form !== 'note') return null;
  const [request] = readClause(clauseOf([...verb, ...second.clause.words], 'and'), scene);
  const parallel = request?.type === first.request.type && 'ref' in request && isSaved(request.ref, scene);
  return parallel && second.clause.link !== 'stop' ? [first, { ...second, request }] : null;
};

/** "I'm away next week, skip guitar" gives the days. "Skip guitar next week, I'm away" gives nothing. */
const reasonBeside: Rule = (first, second, scene) => {
  const [earlier, later] = [first.request, second.request];
  const { when, says: said } = first.clause.timing;
  if ('ref' in earlier && later.type === 'create' && later.form === 'sentence') {
    return second.clause.link !== 'and' && !first.clause.expect ? [first] : null;
  }
  const isReason =
    earlier.type === 'talk' ||
    (earlier.type === 'create' && earlier.form !== 'command' && second.clause.link !== 'and') ||
    (earlier.type === 'create' && earlier.form === 'sentence');
  if (!isReason || said.time || !('ref' in later)) return null;
  if (meansIt(later.ref)) {
    return later.type === 'question' && said.day ? [referring(second, later, { ...later.ref, when })] : null;
  }
  const ref = { ...later.ref, when };
  const lends = later.type === 'remove' && !later.ref.when && said.day && (!ref.name || isSaved(ref, scene));
  return [lends && later.ref.scope !== 'following' ? referring(second, later, ref) : second];
};

const RULES = [
  limitInAside,
  flagPossibleStart,
  nameInReason,
  topicBefore,
  leadOnSaved,
  factBefore,
  twoPlans,
  guestBefore,
  antecedent,
  mergeQuestions,
  moreAboutIt,
  timeBeforePlan,
  sharedVerb,
  reasonBeside,
];

function joinTwo(first: Said, second: Said, scene: Scene): Said[] | null {
  for (const rule of RULES) {
    const joined = rule(first, second, scene);
    if (joined) return joined;
  }
  return null;
}

export function joinRequests(all: Said[], scene: Scene): Said[] {
  const parts: Said[] = [];
  for (const said of all) {
    // Chatter between two parts of a request does not part them.
    const lastReal = parts.findLastIndex(({ request }) => request.type !== 'talk' && !isIdea(request));
    const at = lastReal < 0 ? parts.length - 1 : lastReal;
    const previous = parts[at];
    const joined = previous && joinTwo(previous, said, scene);
    if (joined) parts.splice(at, Infinity, ...joined);
    else parts.push(said);
  }
  return parts;
}
