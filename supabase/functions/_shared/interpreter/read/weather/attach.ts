// Hangs the checks of a message on the requests, or the saved items, that the rest of it names.
import { isKnown, isSaved } from '../../find/targets.ts';
import {
  IT,
  meansIt,
  type CreateRequest,
  type Reference,
  type Request,
  type WeatherRequest,
} from '../../requests.ts';
import type { Scene } from '../../scene.ts';
import { says, type When } from '../../when/index.ts';
import { phrase, type Words } from '../../words/phrase.ts';
import { clauseOf } from '../clause.ts';
import { isIdea, type Said } from '../join-plans.ts';
import { findHostReference } from './host.ts';
import type { LiftedWeather } from './lift.ts';
import { nearestOf, PAUSE } from './outline.ts';

/** After a removal this is its reason, not a request for a check: "cancel gym on Friday, snow warning". */
const REPORTED_WARNING = phrase(
  "(,|-) [there's|there is] [a|an] [severe|red|amber|yellow] _ (warning|warnings) [.|!]",
);
const BOTH = phrase('both|either|(each|all) of them');

/** "Send me the forecast every day at 7am" needs an item to hang on. */
const reminderFor = (when: When): CreateRequest => ({
  type: 'create',
  form: 'command',
  kind: 'reminder',
  title: 'Weather',
  when,
});

function namesItem(part: Said, words: Words, scene: Scene): boolean {
  const ref = findHostReference(part, words, scene);
  return !meansIt(ref) && isKnown(ref, scene);
}

/** "Tennis on Saturday, check for rain" is about the tennis that is there, unless it gives another time. */
function isNew(plan: CreateRequest, ref: Reference, scene: Scene): boolean {
  const { time, anything } = says(plan.when);
  if (!anything && !plan.lead && isSaved(ref, scene)) return false;
  return plan.form === 'command' || (anything && !isSaved(time ? ref : { ...ref, when: undefined }, scene));
}

function attachCheck(
  host: Said,
  check: WeatherRequest,
  { words, asked }: LiftedWeather,
  scene: Scene,
): Request[] {
  const { request, clause } = host;
  const ref = findHostReference(host, words, scene);
  if (request.type === 'create' && isNew(request, ref, scene)) {
    return [{ ...request, form: 'command' }, check];
  }
  if (request.type === 'doubt' && !request.change) return [request.plan, check];
  if (request.type === 'talk' && request.about !== 'off_topic') return [check];
  if (request.type === 'invite') return [request, check];
  if (request.type === 'remove' && REPORTED_WARNING.closes(words)) return [request];

  if (request.type === 'change' && request.bare && !clause.expect) {
    const { time, repeat } = says(request.when);
    return time || (repeat && !scene.focus) ? [reminderFor(request.when), check] : [{ ...check, ref }];
  }
  if (request.type !== 'remove' && request.type !== 'change') return [{ ...check, ref }];
  const isIdle =
    request.type === 'change' && !says(request.when).anything && !request.title && !request.location;
  return (asked || clause.expect) && !isIdle
    ? [request, check]
    : [{ ...check, ref: request.ref, decides: !asked }];
}

/** "Rain before tennis and snow before the gym" leaves "tennis and the gym", which is then two hosts. */
function splitHostList(host: Said, whole: Words, scene: Scene): Said[] {
  const names = PAUSE.split(host.clause.words).filter((words) => words.length > 0);
  const listed = names.map((words) => ({ ...host, clause: clauseOf(words, 'and') }));
  return isIdea(host.request) && listed.length > 1 && listed.every((part) => namesItem(part, whole, scene))
    ? listed
    : [host];
}

export function attachWeather(weather: LiftedWeather, parts: Said[], scene: Scene): Said[] | null {
  const { words, wishes, asked, city, at } = weather;
  const isReal = ({ request }: Said) => request.type !== 'talk' && !isIdea(request);
  const acts = (part: Said) => isReal(part) && ['create', 'change', 'remove'].includes(part.request.type);
  // "I hate it when it rains" asks for nothing.
  if (!asked && !parts.some((part) => acts(part) || part.clause.words.length === 0)) return null;

  const real = parts.filter((part) => isReal(part) || namesItem(part, words, scene));
  const hosts = (real.length > 0 ? real : parts.slice(0, 1)).flatMap((host) =>
    splitHostList(host, words, scene),
  );
  const hostAt = nearestOf(hosts, ({ clause }) => clause.words, words);
  // One wording before a list of saved items is for them all.
  const oneWording = new Set(wishes.map(({ start }) => hostAt(start))).size === 1;
  const forAll = BOTH.occursIn(words) || (oneWording && hosts.every(({ request }) => isIdea(request)));
  return hosts.flatMap((host) => {
    const own = wishes.filter(({ start }) => forAll || hostAt(start) === host).map(({ wish }) => wish);
    const check: WeatherRequest = { type: 'weather', ref: IT, wishes: own, city, at };
    return own.length > 0
      ? attachCheck(host, check, weather, scene).map((request) => ({ ...host, request }))
      : [host];
  });
}
