// Adds, changes and removes weather checks.
import { thresholdC, type Condition } from '../../schemas/item.ts';
import { LIMITS } from '../../schemas/limits.ts';
import { NEW_ITEM, type ToolArguments, type ToolCall } from '../../schemas/tools.ts';
import { minuteOfDay, timeOf } from '../../time/local.ts';
import { toInstant, toLocal } from '../../time/zone.ts';
import { candidatesFor } from '../find/targets.ts';
import { meansIt, type WeatherRequest, type WeatherWish } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { DAY_MIN } from '../when/hours.ts';
import { resolveSelection } from '../when/index.ts';
import { choosePlan, idsOf, liveItems, nextOf, referIn } from './choose.ts';
import type { NewItem } from './create.ts';
import { askConsent, type Outcome } from './outcome.ts';

type Check = Omit<ToolArguments<'add_condition'>, 'itemId'>;

interface Host {
  itemId: string;
  conditions: Condition[];
}

const THRESHOLD_CHIPS = {
  below_temp: { C: [0, 5, 10], F: [32, 40, 50] },
  above_temp: { C: [25, 30, 35], F: [80, 85, 90] },
};

export const lacksThreshold = ({ action, rule, threshold }: WeatherWish): boolean =>
  rule.endsWith('_temp') &&
  action !== 'remove' &&
  !(threshold === undefined ? action === 'change' : thresholdC.safeParse(threshold).success);

export const leadIsOff = ({ offsetMin = 1 }: WeatherWish): boolean =>
  offsetMin < 1 || offsetMin > LIMITS.leadMin;

const askLead = (cause: string): Outcome => ({
  question: {
    text: `${cause} How long before should I check?`,
    awaits: 'lead',
    chips: ['24 hours before', '12 hours before', '3 hours before', '1 hour before'],
  },
});

function openQuestion(request: WeatherRequest, { user }: Scene): Outcome | null {
  const { wishes } = request;
  if (request.decides) {
    const text =
      'I never cancel or move a plan because of a forecast. Should I warn you beforehand, so that you can decide?';
    return askConsent(text, 'Yes, warn me', { ...request, decides: false });
  }
  if (wishes.some(({ rule }) => rule === 'unknown')) {
    const summary = wishes.map((wish): WeatherWish =>
      wish.rule === 'unknown' ? { ...wish, rule: 'any_summary' } : wish,
    );
    const text = 'I can check for rain, snow, cold and heat. Should I send you the forecast instead?';
    return askConsent(text, 'Yes, send the forecast', { ...request, wishes: summary });
  }
  const vague = wishes.find(lacksThreshold)?.rule;
  if (vague === 'below_temp' || vague === 'above_temp') {
    const side = vague === 'below_temp' ? 'Below' : 'Above';
    const chips = THRESHOLD_CHIPS[vague][user.units].map((degrees) => `${side} ${degrees} °${user.units}`);
    return { question: { text: `${side} what temperature should I warn you?`, awaits: 'threshold', chips } };
  }
  return wishes.some(leadIsOff)
    ? askLead('A weather check can be from 1 minute to 24 hours before the start.')
    : null;
}

/** A check that is not named by its rule is whatever the item has, and rain if it has none. */
function buildChecks(wishes: WeatherWish[], present: Condition[]): Check[] {
  const rulesOf = ({ action, rule }: WeatherWish): Condition['rule'][] => {
    if (rule !== 'weather' && rule !== 'unknown') return [rule];
    return action !== 'add' && present.length > 0 ? present.map((condition) => condition.rule) : ['rain'];
  };
  const wanted = wishes.filter(({ action }) => action !== 'remove');
  const removed = wishes.filter(({ action }) => action === 'remove').flatMap(rulesOf);
  // "Make it snow instead" replaces the only check that there is.
  const [only] = present.length === 1 && wanted.some(({ action }) => action === 'change') ? present : [];
  if (only && removed.length === 0 && !wanted.flatMap(rulesOf).includes(only.rule)) removed.push(only.rule);

  const replaced = present.find(({ rule }) => removed.includes(rule));
  const added = wanted.flatMap((wish) =>
    rulesOf(wish).map((rule) => ({
      rule,
      threshold: rule.endsWith('_temp') ? wish.threshold : undefined,
      offsetMin: wish.offsetMin ? Math.round(wish.offsetMin) : replaced?.offsetMin,
      alwaysAlert: wish.alwaysAlert ?? (replaced?.rule === 'any_summary' ? undefined : replaced?.alwaysAlert),
    })),
  );
  const gone = removed.filter(
    (rule) => added.length === 0 || present.some((condition) => condition.rule === rule),
  );
  return [...gone.map((rule) => ({ rule, remove: true })), ...added];
}

/** The lead that puts the check at a time of day: the last such time before the start. */
function leadFrom({ at }: WeatherRequest, start: number, scene: Scene): number | null {
  const times = at ? (resolveSelection(at, scene.setting).value?.times ?? []) : [];
  const startsAt = minuteOfDay(timeOf(toLocal(start, scene.user.timeZone)));
  const leads = times.map((time) => (startsAt - minuteOfDay(time) + DAY_MIN) % DAY_MIN || DAY_MIN);
  return leads.length > 0 ? Math.min(...leads) : null;
}

function checkHosts(request: WeatherRequest, hosts: Host[], start: number, scene: Scene): Outcome {
  const question = openQuestion(request, scene);
  if (question) return question;
  const offsetMin = leadFrom(request, start, scene);
  if (request.at && !offsetMin) return askLead('A weather check runs a set time before the start.');

  const wishes = request.wishes.map((wish) => (offsetMin ? { ...wish, offsetMin } : wish));
  const calls = hosts.flatMap(({ itemId, conditions }) =>
    buildChecks(wishes, conditions).map((check): ToolCall => ({
      name: 'add_condition',
      args: { itemId, ...check, city: request.city },
    })),
  );
  return { calls };
}

export function checkWeather(request: WeatherRequest, scene: Scene, made?: NewItem): Outcome {
  if (made && meansIt(request.ref)) {
    const start = toInstant(made.schedules[0]?.start ?? '', made.timeZone ?? scene.user.timeZone);
    return checkHosts(request, [{ itemId: NEW_ITEM, conditions: [] }], start, scene);
  }
  // A check can be changed or removed only where there is one.
  const adds = request.wishes.some(({ action }) => action === 'add');
  const checked = adds
    ? []
    : candidatesFor(request.ref, scene).items.filter(({ conditions }) => conditions.length > 0);
  const ref =
    checked.length > 0 && !request.ref.name ? { ...request.ref, itemIds: idsOf(checked) } : request.ref;
  const chosen = choosePlan(
    ref,
    referIn(request),
    scene,
    Boolean(request.ref.many ?? request.ref.name) || request.ref.itemIds !== undefined,
  );
  if (chosen.outcome) return chosen.outcome;
  const hosts = chosen.search.targets.flatMap((target) => liveItems(target, scene.now));
  const start = nextOf(chosen.target, scene.now)?.start ?? scene.now;
  return checkHosts(
    request,
    hosts.map(({ id, conditions }) => ({ itemId: id, conditions })),
    start,
    scene,
  );
}
