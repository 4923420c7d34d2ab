// add_condition: add, replace or remove a weather check, once there is a place to check.
import { findCities } from '../places/find.ts';
import { hasEnded } from '../recurrence/expand.ts';
import type { Viewer } from '../schemas/account.ts';
import type { Condition, Item } from '../schemas/item.ts';
import type { City } from '../schemas/schedule.ts';
import type { EditCall, ToolArguments } from '../schemas/tools.ts';
import { describeCondition } from '../weather/describe.ts';
import { cityOfPlace, inCity } from './place.ts';
import { done, NeedsAnswer, unchanged, type Situation, type Step, type Targets } from './step.ts';
import { midSentence, named } from './words.ts';

type Check = ToolArguments<'add_condition'>;
type CityField = 'city' | 'homeCity';

const withRule = (item: Item, { rule }: Check) =>
  item.conditions.find((condition) => condition.rule === rule);
const otherRules = (item: Item, { rule }: Check) =>
  item.conditions.filter((condition) => condition.rule !== rule);
const wordsFor = (condition: Condition, user: Viewer) =>
  midSentence(describeCondition(condition, user.units));

function waitingFor(field: CityField, items: Item[], args: Check) {
  const calls = items.map(({ id }): EditCall => ({ name: 'add_condition', args: { ...args, itemId: id } }));
  return { field, calls };
}

function chooseCity(field: CityField, items: Item[], args: Check, user: Viewer): City | null {
  const name = args[field];
  if (!name) return null;
  const cities = findCities(name, user.timeZone);
  if (cities[0] && cities.length === 1) return cities[0];
  const question =
    cities.length > 0
      ? `Which ${cities[0]?.name} do you mean?`
      : `I don't know “${name}”. Which larger city is near it?`;
  const chips = cities.map((city) => city.label);
  throw new NeedsAnswer(question, chips, waitingFor(field, items, args));
}

/** What the call leaves out stays as it is in the check that it replaces. */
function conditionFor(item: Item, args: Check, user: Viewer): Condition {
  const old = withRule(item, args);
  const isTemperature = args.rule === 'below_temp' || args.rule === 'above_temp';
  const threshold = isTemperature ? (args.threshold ?? old?.threshold) : null;
  if (threshold === undefined) {
    throw new NeedsAnswer(
      `${args.rule === 'below_temp' ? 'Below' : 'Above'} what temperature should I warn you?`,
    );
  }
  const offsetMin = args.offsetMin ?? old?.offsetMin ?? user.weatherLeadMin;
  const alwaysAlert = args.rule === 'any_summary' || (args.alwaysAlert ?? old?.alwaysAlert ?? !isTemperature);
  if (old?.threshold === threshold && old.offsetMin === offsetMin && old.alwaysAlert === alwaysAlert)
    return old;

  const id = old?.id ?? crypto.randomUUID();
  return { id, rule: args.rule, threshold, offsetMin, alwaysAlert, lastRunAt: null, lastResult: null };
}

export function removeCondition(items: Targets, args: Check, { user }: Situation): Step {
  const removed = items.flatMap((item) => withRule(item, args) ?? []);
  if (removed.length === 0) return unchanged(`${named(items[0])} has no such weather check.`);
  const changed = items
    .filter((item) => withRule(item, args))
    .map((item) => ({ ...item, conditions: otherRules(item, args) }));
  const changes = new Set(removed.map((condition) => `weather check removed (${wordsFor(condition, user)})`));
  return done('changed', changed, { changes: [...changes] });
}

export function addCondition(items: Targets, args: Check, { user, now }: Situation): Step {
  const [first] = items;
  if (items.every((item) => hasEnded(item, now))) {
    return unchanged(`${named(first)} is in the past, so there is no weather to check.`);
  }
  const words = wordsFor(conditionFor(first, args, user), user);
  const home = chooseCity('homeCity', items, args, user);
  const city =
    chooseCity('city', items, args, user) ??
    (first.lat === null ? cityOfPlace(first.locationText, user) : null);
  if (!city && !home && first.lat === null && user.homeLat === null) {
    throw new NeedsAnswer(
      'I need a place for the forecast. Which city are you in?',
      [],
      waitingFor('homeCity', items, args),
    );
  }

  const changed = items.flatMap((item) => {
    const condition = conditionFor(item, args, user);
    const staysPut = !city || (city.lat === item.lat && city.lon === item.lon);
    if (item.conditions.includes(condition) && staysPut && !home) return [];
    return [{ ...item, ...(city && inCity(city)), conditions: [...otherRules(item, args), condition] }];
  });
  if (changed.length === 0) return unchanged(`${named(first)} already has that weather check (${words}).`);

  const changes = [`weather check ${withRule(first, args) ? 'changed' : 'added'} (${words})`];
  const notes = [];
  if (city) notes.push(`The forecast is for ${city.label}.`);
  if (home) notes.push(`Your home city is now ${home.label}.`);
  return { ...done('changed', changed, { changes, notes, checkRule: args.rule }), ...(home && { home }) };
}
