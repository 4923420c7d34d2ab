// From the words of a message to the requests in it.
import { isSaved } from '../find/targets.ts';
import { IT, meansIt, type CreateRequest, type Request, type WeatherRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import type { Slot } from '../when/index.ts';
import { says } from '../when/index.ts';
import { phrase, type Words } from '../words/phrase.ts';
import { isIdea, joinRequests, type Said } from './join.ts';
import { readReference } from './reference.ts';
import { readClause } from './request.ts';
import { splitClauses } from './split.ts';
import { liftWeather, type LiftedWeather } from './weather.ts';

const PLAN_NOUN = phrase('meeting|appointment|lesson|interview|(lunch|dinner|coffee|drinks|brunch|breakfast|call|date) with');
const KEEPING = phrase('keep|leave');

function readParts(words: Words, scene: Scene, expect?: Slot): Said[] {
  const clauses = splitClauses(words, scene, expect).filter(({ link }) => link !== 'reason');
  const said = clauses.flatMap((clause) => readClause(clause, scene).map((request) => ({ request, clause })));
  return joinRequests(said, scene);
}

/** Drops the asides. With nothing else in the message, an idea counts if it sounds like a plan. */
function essentials(parts: Said[]): Request[] {
  const requests = parts.map(({ request }) => request);
  const real = requests.filter((request) => request.type !== 'talk' && !isIdea(request));
  const sure = real.filter(({ type }) => type !== 'doubt');
  if (real.length > 0) return sure.length > 0 ? sure : real;
  const idea = parts.find(({ request, clause }) => isIdea(request) && (clause.needs || PLAN_NOUN.occursIn(clause.words)));
  const talk = requests.findLast((request) => request.type === 'talk' && request.about !== 'off_topic');
  return [idea?.request ?? talk ?? { type: 'talk', about: 'off_topic' }];
}

/** "Send me the forecast every day at 7am" needs an item to hang on. */
const reminderFor = (when: CreateRequest['when']): CreateRequest => ({
  type: 'create',
  form: 'command',
  kind: 'reminder',
  title: 'Weather',
  when,
});

/** The requests that a check and the part of the message that it stands in come to. */
function withCheck({ request, clause }: Said, check: WeatherRequest, asked: boolean, scene: Scene): Request[] {
  const { ref } = readReference(KEEPING.opens(clause.words) ? [] : clause.words, scene);
  if (request.type === 'create') {
    const { time, anything } = says(request.when);
    const isNew = request.form === 'command' || (anything && !isSaved(time ? ref : { ...ref, when: undefined }, scene));
    if (isNew) return [{ ...request, form: 'command' }, check];
  } else if (request.type === 'change' && request.bare && !clause.expect) {
    if (says(request.when).time || says(request.when).repeat) return [reminderFor(request.when), check];
  } else if (request.type === 'remove' || request.type === 'change' || request.type === 'invite') {
    const idle = request.type === 'change' && !says(request.when).anything && !request.title && !request.location;
    if (asked && !idle) return [request, check];
    return [{ ...check, ref: request.ref, decides: !asked }];
  } else if (request.type === 'question' && !clause.questionMark && !meansIt(ref)) {
    return [{ ...check, ref }];
  }
  return [{ ...check, ref: request.type === 'talk' && request.about !== 'off_topic' ? IT : ref }];
}

/** Each check goes with the last request that begins before it, or else with the first. */
function attachWeather(weather: LiftedWeather, parts: Said[], scene: Scene): Request[] {
  const { wishes, asked, city, at } = weather;
  const named = ({ clause }: Said) => isSaved({ ...readReference(clause.words, scene).ref, when: undefined }, scene);
  const real = parts.filter((part) => (part.request.type !== 'talk' && !isIdea(part.request)) || named(part));
  const hosts = real.length > 0 ? real : parts.slice(0, 1);
  const hostOf = (start: number) => hosts.findLast(({ clause }) => (clause.words[0]?.start ?? 0) < start) ?? hosts[0];

  return hosts.flatMap((host) => {
    const own = wishes.filter(({ start }) => hostOf(start) === host).map(({ wish }) => wish);
    const check: WeatherRequest = { type: 'weather', ref: IT, wishes: own, city, at };
    return own.length > 0 ? withCheck(host, check, asked, scene) : essentials([host]);
  });
}

/** `expect` is what an open question asked for, when the message may be its answer. */
export function readMessage(words: Words, scene: Scene, expect?: Slot): Request[] {
  const weather = liftWeather(words, scene);
  if (weather) {
    const parts = readParts(weather.rest, scene, expect);
    const acts = ({ request, clause }: Said) =>
      ['create', 'change', 'remove'].includes(request.type) ? !isIdea(request) : clause.words.length === 0;
    // "I hate it when it rains" asks for nothing.
    if (weather.asked || parts.some(acts)) return attachWeather(weather, parts, scene);
  }
  return essentials(readParts(words, scene, expect));
}
