// People spread one request over several clauses: "I need to pay the invoice tonight, remind me at 7."
import { isSaved } from '../find/targets.ts';
import { IT, meansIt, type CreateRequest, type ItemRequest, type Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { collectWhen, mergeWhen, says } from '../when/index.ts';
import { phrase } from '../words/phrase.ts';
import { DAY_KINDS } from '../words/timing.ts';
import { amend } from './amend.ts';
import { clauseOf, type Clause } from './clause.ts';
import { readReference } from './reference.ts';
import { readClause } from './request.ts';

export interface Said<Kind extends Request = Request> {
  request: Kind;
  clause: Clause;
}

const isPlan = (said: Said): said is Said<CreateRequest> => said.request.type === 'create';

/** Words with no command and no time: a reason, unless another clause gives them a time. */
export const isIdea = (request: Request): boolean =>
  request.type === 'create' && request.form !== 'command' && !says(request.when).anything;

function withDayOf(plan: CreateRequest, { timing }: Clause): CreateRequest {
  const { day, repeat } = says(plan.when);
  const days = timing.ofKind(...DAY_KINDS, 'bound');
  return day || repeat || days.length === 0 ? plan : { ...plan, when: mergeWhen(collectWhen(days), plan.when) };
}

const endsWithDay = ({ timing }: Clause): boolean => DAY_KINDS.some((kind) => timing.spans.at(-1)?.kind === kind);

/** The second has no subject: "…, can you remind me?", "… Remind me an hour before." */
function joinSubjectless(first: Said<CreateRequest>, second: Said<CreateRequest>): Said[] {
  const [plan, extra] = [first.request, second.request];
  const timed = says(plan.when).time;
  if (extra.lead && !extra.lead.anchor && (timed || plan.form === 'command')) {
    return [first, { ...second, request: { ...extra, lead: { ...extra.lead, anchor: IT } } }];
  }
  if (timed && says(extra.when).time) {
    return [first, { ...second, request: withDayOf({ ...extra, title: extra.alarm ? '' : plan.title }, first.clause) }];
  }
  return [{ ...first, request: amend(plan, extra) }];
}

function joinPlans(first: Said<CreateRequest>, second: Said<CreateRequest>): Said[] {
  const [plan, next] = [first.request, second.request];
  const listed = second.clause.link === 'and';
  const [timed, nextTimed] = [says(plan.when).time, says(next.when).time];
  if (next.lead?.anchor) return [first, second];
  if (!next.title) return joinSubjectless(first, second);
  if (!plan.title && !plan.lead && !(timed && nextTimed)) return [{ ...first, request: amend(plan, next) }];
  if (next.lead && !nextTimed) return joinSubjectless(first, second);

  if (plan.form === 'sentence' && next.form === 'command' && !listed) {
    // "Davis has practice at 5, remind me to fetch him": the sentence is the reason, and may give the time.
    if (!says(next.when).anything) return [{ ...second, request: { ...next, when: plan.when } }];
    if (!timed) return [second];
  }
  if (next.form === 'sentence' && !nextTimed && !listed && !isIdea(plan)) return [first];
  if (isIdea(plan) || isIdea(next)) return [first, second];

  const follows = next.form === 'note' && second.clause.link !== 'stop';
  const later = withDayOf(follows ? { ...next, kind: plan.kind, form: plan.form } : next, follows ? first.clause : second.clause);
  const earlier = follows && timed && endsWithDay(second.clause) ? withDayOf(plan, second.clause) : plan;
  return [
    { ...first, request: earlier },
    { ...second, request: later },
  ];
}

/** "I have a meeting with Frank on the 1st, can you delete that?" */
function withAntecedent(first: Said, second: Said<ItemRequest>, scene: Scene): Said[] | null {
  const { request } = first;
  const states = request.type === 'create' ? request.form !== 'command' : request.type === 'talk' || request.type === 'doubt';
  if (!states) return null;
  const { ref } = readReference(first.clause.words, scene);
  const removes = second.request.type === 'remove' && (ref.name !== '' || ref.sort !== undefined);
  if (!isSaved(ref, scene) && !(removes && (request.type === 'create' || !scene.focus))) return null;
  return [{ ...second, request: { ...second.request, ref: { ...ref, scope: second.request.ref.scope ?? ref.scope } } }];
}

const VERB = phrase('cancel|delete|remove|skip|move|reschedule|change|push|shift');

/** "Move the dentist to Friday and the gym to 7": the verb carries over. */
function withVerbOf(first: Said, second: Said, scene: Scene): Said[] | null {
  const { plain } = first.clause;
  const verb = plain.slice(0, VERB.lengthAt(plain, 0));
  if (verb.length === 0 || second.clause.link === 'stop') return null;
  const [request] = readClause(clauseOf([...verb, ...second.clause.words], 'and'), scene);
  const parallel = request?.type === first.request.type && 'ref' in request && isSaved(request.ref, scene);
  return parallel ? [first, { ...second, request }] : null;
}

function joinTwo(first: Said, second: Said, scene: Scene): Said[] {
  const [earlier, later] = [first.request, second.request];
  if (isPlan(first) && isPlan(second)) return joinPlans(first, second);

  if ('ref' in later && meansIt(later.ref)) {
    const bare = later.type === 'change' && later.bare;
    const referred = bare ? null : withAntecedent(first, { ...second, request: later }, scene);
    if (referred) return referred;
    if (earlier.type === 'create' && later.type === 'change') return [{ ...first, request: amend(earlier, later) }];
    // "I can't make the dentist, move it to Friday" is one request.
    if (earlier.type === 'remove' && (later.type === 'remove' || (later.type === 'change' && !bare))) {
      return [{ ...second, request: { ...later, ref: { ...earlier.ref, scope: later.ref.scope ?? earlier.ref.scope } } }];
    }
    if (earlier.type === 'change' && later.type === 'change') {
      const given = Object.entries(later).filter(([, value]) => value !== undefined);
      const when = mergeWhen(earlier.when, later.when);
      return [{ ...first, request: { ...earlier, ...Object.fromEntries(given), ref: earlier.ref, bare: earlier.bare, when } }];
    }
    if (bare && earlier.type !== 'talk') return [first];
  }
  if (later.type === 'create') {
    if (earlier.type === 'change' && earlier.bare && !first.clause.expect && !says(later.when).time && !later.lead) {
      return [{ ...second, request: amend(later, earlier) }];
    }
    if (later.form === 'note') return withVerbOf(first, second, scene) ?? [first, second];
    const isReason = later.form === 'sentence' && 'ref' in earlier && second.clause.link !== 'and';
    if (isReason && !first.clause.expect) return [first];
  }
  const isReason = earlier.type === 'create' && earlier.form === 'sentence' && !says(earlier.when).time;
  return isReason && 'ref' in later && !meansIt(later.ref) ? [second] : [first, second];
}

export function joinRequests(all: Said[], scene: Scene): Said[] {
  const joined: Said[] = [];
  for (const said of all) {
    // Small talk between two parts of a request does not part them.
    const last = joined.findLastIndex(({ request }) => request.type !== 'talk' && !isIdea(request));
    const at = last < 0 ? joined.length - 1 : last;
    const previous = joined[at];
    if (previous && said.request.type !== 'talk') joined.splice(at, Infinity, ...joinTwo(previous, said, scene));
    else joined.push(said);
  }
  return joined;
}
