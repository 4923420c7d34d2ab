// A conversation with no database: each turn's changes are applied to the context of the next.
import { conversation, givenFacts, givenItems } from '../../dev/replay/conversation.ts';
import { undoDeadline } from '../../supabase/functions/_shared/assistant/reply.ts';
import { createResponder } from '../../supabase/functions/_shared/assistant/respond.ts';
import { planTurn, type PlannedTurn } from '../../supabase/functions/_shared/assistant/turn.ts';
import { maskSecrets } from '../../supabase/functions/_shared/memory/secrets.ts';
import type { LastAction } from '../../supabase/functions/_shared/repositories/undo.ts';
import type { ModelContext } from '../../supabase/functions/_shared/schemas/model.ts';
import type { ToolCall } from '../../supabase/functions/_shared/schemas/tools.ts';
import { toInstant } from '../../supabase/functions/_shared/time/zone.ts';

const respond = createResponder({});

/** By default it is Tuesday 12 January 2027, 10:00 in London. */
export function contextFor({
  now = '2027-01-12T10:00',
  timeZone = 'Europe/London',
  given = {},
} = {}): ModelContext {
  const setUp = conversation.parse({ id: '', now, timeZone, given, turns: [] });
  const { home, units, friends } = setUp.given;
  const id = crypto.randomUUID();
  return {
    user: {
      id,
      displayName: 'Robin Test',
      username: 'robin',
      named: true,
      timeZone,
      clock24: false,
      units,
      personaId: 'direct',
      weatherLeadMin: 60,
      eventLeadMin: 10,
      homeCity: home ? 'London' : null,
      homeLat: home ? 51.51 : null,
      homeLon: home ? -0.13 : null,
    },
    styleInstruction: 'Be brief.',
    now: toInstant(now, timeZone),
    typedAt: toInstant(now, timeZone),
    facts: givenFacts(setUp),
    friends: friends.map((displayName, index) => ({
      id: crypto.randomUUID(),
      displayName,
      username: `friend${index}`,
    })),
    history: [],
    items: givenItems(setUp, id),
    focus: null,
    question: null,
  };
}

export function chatInMemory(setUp?: Parameters<typeof contextFor>[0]) {
  const context = contextFor(setUp);
  let lastAction: LastAction | null = null;

  function apply(turn: PlannedTurn): PlannedTurn {
    const { items = [], facts, profile, undoRecord, undoes } = turn.changes;
    const saved = items.map(({ after }) => after);
    const itemsById = new Map([...context.items, ...saved].map((item) => [item.id, item]));
    context.items = [...itemsById.values()].filter(({ status }) => status === 'active');
    if (facts)
      context.facts = [...facts.add, ...context.facts.filter(({ id }) => !facts.remove.includes(id))];
    if (profile?.home) {
      const { name, lat, lon } = profile.home;
      context.user = { ...context.user, homeCity: name, homeLat: lat, homeLon: lon };
    }
    // These two are stored as JSON.
    Object.assign(context, JSON.parse(JSON.stringify({ question: turn.question, focus: turn.focus })));

    if (undoes) lastAction = null;
    if (undoRecord) {
      lastAction = {
        messageId: crypto.randomUUID(),
        undoUntil: undoDeadline(context.now),
        record: undoRecord,
        items: saved,
      };
    }
    return turn;
  }

  return {
    context,
    async say(typed: string) {
      const text = maskSecrets(typed);
      const turn = apply(await respond(text, context, lastAction));
      context.history.push({ role: 'user', text }, { role: 'assistant', text: turn.reply });
      return turn;
    },
    /** A turn in which the model makes exactly these calls. */
    call: async (...calls: ToolCall[]) => apply(await planTurn('', { calls }, context)),
  };
}
