// The one way in which chat and Item detail change items. It is pure: calls build on each other in memory,
// a call that asks or is refused leaves no trace, and the caller commits `changes()` in one transaction.
import { hasEnded } from '../recurrence/expand.ts';
import { BrollyError } from '../schemas/errors.ts';
import type { Item } from '../schemas/item.ts';
import { LIMITS } from '../schemas/limits.ts';
import type { City } from '../schemas/schedule.ts';
import { NEW_ITEM, type EditCall, type ToolArguments, type ToolCall } from '../schemas/tools.ts';
import { addCondition, removeCondition } from './conditions.ts';
import { createItem } from './create.ts';
import { findDuplicateSeries, runsIntoLaterPart } from './doubles.ts';
import { anchorFor, followUps } from './followers.ts';
import { inviteFriend } from './guests.ts';
import type { Update } from './new-times.ts';
import type { ItemChange, Outcome } from './outcome.ts';
import { cancelled, deleteItem } from './remove.ts';
import { occurrencesAt } from './selection.ts';
import { itemNotFound, NeedsAnswer, unchanged, type Situation, type Step, type Targets } from './step.ts';
import { updateItem } from './update.ts';
import { restoreOne, updateOne } from './update-one.ts';
import { named } from './words.ts';

export type PlanCall = EditCall | Extract<ToolCall, { name: 'create_item' }>;

export class Planner {
  /** Set when a call gave the user's home city. */
  home: City | null = null;

  private situation: Situation;
  private readonly loaded: Map<string, Item>;
  private readonly drafts = new Map<string, Item>();
  /** The ids that NEW_ITEM stands for, and those that each edited item has given rise to. */
  private readonly offspring = new Map<string, string[]>();
  private createdCount = 0;

  constructor({ user, now, friends, items }: Situation & { items: readonly Item[] }) {
    this.situation = { user, now, friends };
    this.loaded = new Map(items.map((item) => [item.id, item]));
  }

  /** The active items as they now stand. */
  get items(): Item[] {
    const all = new Map([...this.loaded, ...this.drafts]);
    return [...all.values()].filter((item) => item.status === 'active');
  }

  /** One item as it now stands, also if it has just been deleted. */
  item(id: string): Item {
    const item = this.drafts.get(id) ?? this.loaded.get(id);
    if (!item) throw itemNotFound();
    return item;
  }

  apply(call: PlanCall): Outcome {
    // What is meant for an item that cannot be made must not land on an earlier one.
    if (call.name === 'create_item') this.offspring.set(NEW_ITEM, []);
    try {
      const step = call.name === 'create_item' ? this.create(call.args) : this.edit(call);
      this.keep(step, call);
      return step.outcome;
    } catch (error) {
      if (!(error instanceof NeedsAnswer)) throw error;
      return error.ask;
    }
  }

  /** Call once, after the last `apply`. Cancels duplicate series and updates anchored reminders. */
  finalizeChanges(): Outcome[] {
    this.cancelDuplicates();
    const steps = followUps([...this.loaded.values()], this.changes(), this.situation);
    for (const { items } of steps) this.draft(items);
    return steps.map(({ outcome }) => outcome);
  }

  changes(): ItemChange[] {
    return [...this.drafts.values()]
      .map((after) => ({ before: this.loaded.get(after.id) ?? null, after }))
      .filter(({ before, after }) => before || after.status === 'active');
  }

  /** Runs on the final state only: between calls, a shifted part can equal a sibling that has yet to shift. */
  private cancelDuplicates(): void {
    const changed = [...this.drafts.values()].filter(({ status }) => status === 'active');
    const others = this.items.filter(({ id }) => !this.drafts.has(id));
    this.draft(findDuplicateSeries(changed, others).map(cancelled));
  }

  private create(args: ToolArguments<'create_item'>): Step {
    const { before } = args;
    if (!before) return createItem(args, null, this.situation);
    const made = [...this.drafts.values()].filter(({ id }) => !this.loaded.has(id));
    const candidates = before.itemId === NEW_ITEM ? made : [this.item(before.itemId)];
    return createItem(args, anchorFor(args, before, candidates, this.situation), this.situation);
  }

  private edit(call: EditCall): Step {
    const [item, ...others] = this.targetsOf(call.args.itemId);
    if (!item) return unchanged('That has to wait until the item is saved.');
    if (item.status === 'cancelled') return unchanged(`${named(item)} is already deleted.`);
    if (item.ownerId !== this.situation.user.id) {
      return unchanged(`Only the owner of ${named(item)} can change it. You can open it and leave.`);
    }

    const targets: Targets = [item, ...others];
    switch (call.name) {
      case 'update_item':
        return this.update(this.partWith(call.args.occurrence, targets), call.args);
      case 'delete_item':
        return deleteItem(this.partWith(call.args.occurrence, targets), call.args, this.situation);
      case 'add_condition':
        return (call.args.remove ? removeCondition : addCondition)(targets, call.args, this.situation);
      case 'invite_friend':
        return inviteFriend(targets, call.args, this.situation);
    }
  }

  private update(item: Item, update: Update): Step {
    const plan = this.items.filter(({ planId }) => planId === item.planId);
    if (update.restore) return restoreOne(item, update, plan, this.situation);
    if (item.rrule && update.scope === 'one') return updateOne(item, update, this.situation);
    if (runsIntoLaterPart(item, update, plan)) {
      return unchanged(`The earlier schedule of ${named(item)} keeps its end, since a later one follows it.`);
    }
    return updateItem(item, update, this.situation);
  }

  /** A caller cannot know the ids that its earlier calls made, so an id also stands for what was split off. */
  private targetsOf(reference: string): Item[] {
    const offspring = this.offspring.get(reference)?.map((id) => this.item(id));
    if (!offspring) return [this.item(reference)];
    if (reference === NEW_ITEM) return offspring;
    const isLive = (item: Item) => item.status === 'active' && !hasEnded(item, this.situation.now);
    const live = [this.item(reference), ...offspring].filter(isLive);
    return live.length > 0 ? live : [this.item(reference)];
  }

  /** Of the parts of a series that this turn has split, the one that holds an occurrence, else the newest. */
  private partWith(occurrence: string | undefined, [first, ...later]: Targets): Item {
    const holdsIt = (item: Item) => occurrence && occurrencesAt(item, occurrence, this.situation).length > 0;
    return [first, ...later].find(holdsIt) ?? later.findLast((item) => item.rrule) ?? first;
  }

  private keep({ items, home }: Step, call: PlanCall): void {
    const added = items.map(({ id }) => id).filter((id) => !this.loaded.has(id) && !this.drafts.has(id));
    if (added.length > 0) this.checkRoom(items);

    if (call.name === 'create_item') {
      if (this.createdCount + added.length > LIMITS.itemsPerMessage) {
        throw new BrollyError('refused', `One message can make up to ${LIMITS.itemsPerMessage} items.`);
      }
      this.createdCount += added.length;
      this.offspring.set(NEW_ITEM, added);
    } else if (added.length > 0) {
      const { itemId } = call.args;
      this.offspring.set(itemId, [...(this.offspring.get(itemId) ?? []), ...added]);
    }

    this.draft(items);
    if (home) {
      const user = { ...this.situation.user, homeCity: home.label, homeLat: home.lat, homeLon: home.lon };
      this.situation = { ...this.situation, user };
      this.home = home;
    }
  }

  private draft(items: Item[]): void {
    for (const item of items) {
      this.drafts.set(item.id, { ...item, version: (this.loaded.get(item.id)?.version ?? 0) + 1 });
    }
  }

  private checkRoom(changed: Item[]): void {
    if (this.loaded.size + this.drafts.size + changed.length <= LIMITS.activeItems) return;
    const { user, now } = this.situation;
    const all = new Map([...this.items, ...changed].map((item) => [item.id, item]));
    const counted = [...all.values()].filter((item) => item.ownerId === user.id && !hasEnded(item, now));
    if (counted.length > LIMITS.activeItems) {
      throw new BrollyError('refused', 'You can have up to 5,000 active items. Delete some to add more.');
    }
  }
}
