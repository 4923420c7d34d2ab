import { wordsOf } from '../../memory/keywords.ts';
import { NEW_ITEM, type ToolCall } from '../../schemas/tools.ts';
import { meansIt, type InviteRequest } from '../requests.ts';
import type { Scene } from '../scene.ts';
import { quoted } from '../words/words.ts';
import { choosePlan, idsOf, liveItems, referIn } from './choose.ts';
import type { NewItem } from './create.ts';
import type { Outcome } from './outcome.ts';

const MOST_CHIPS = 8;
const EVERYONE = /^(?:everyone|everybody|all(?: of)?(?: my)?(?: friends)?)$/i;
const PRONOUN = /^(?:him|her|them(?: both| all)?)$/i;

/** "Dinner with Sam, invite him" means the friend in the title. */
function namesFor(name: string, title: string, { friends }: Scene): string[] {
  if (EVERYONE.test(name)) return friends.map(({ username }) => `@${username}`);
  if (!PRONOUN.test(name)) return [name];
  const inTitle = wordsOf(title.replace(/['’]s\b/g, ''));
  const mentions = friends.map(({ displayName }) =>
    displayName
      .split(' ')
      .filter((part) => inTitle.includes(wordsOf(part)[0] ?? ''))
      .join(' '),
  );
  const fullest = mentions.filter(
    (mention) => mention && !mentions.some((other) => other !== mention && other.includes(mention)),
  );
  return [...new Set(fullest)];
}

function inviteTo(itemIds: string[], title: string, request: InviteRequest, scene: Scene): Outcome {
  const names = request.friends.flatMap((name) => namesFor(name, `${title} ${request.around ?? ''}`, scene));
  if (names.length > 0) {
    const invite = (friend: string) =>
      itemIds.map((itemId): ToolCall => ({ name: 'invite_friend', args: { itemId, friend } }));
    return { calls: names.flatMap(invite) };
  }
  if (scene.friends.length === 0) {
    return { remark: 'Your friends list is empty. You can add people by username in Friends.' };
  }
  const chips = scene.friends.slice(0, MOST_CHIPS).map(({ displayName }) => displayName);
  return { question: { text: `Who should I invite to ${quoted(title)}?`, awaits: 'friends', chips } };
}

export function invite(request: InviteRequest, scene: Scene, made?: NewItem): Outcome {
  if (made && meansIt(request.ref)) return inviteTo([NEW_ITEM], made.title, request, scene);
  const chosen = choosePlan(request.ref, referIn(request), scene);
  return (
    chosen.outcome ??
    inviteTo(idsOf(liveItems(chosen.target, scene.now)), chosen.target.title, request, scene)
  );
}
