import { expect, test } from 'vitest';
import { makeDemoAccounts } from '../../dev/demo.ts';
import { loadInvitedItems, loadItems } from '../../supabase/functions/_shared/repositories/items.ts';
import { stack } from '../support/stack.ts';

test('the demo accounts have plans, one shared event and one open invite', async () => {
  const [maya, sam] = await makeDemoAccounts(stack);

  const samsItems = (await loadItems(sam.client, Date.now())).items;
  expect((await loadItems(maya.client, Date.now())).items).toHaveLength(5);
  expect(samsItems.filter(({ ownerId }) => ownerId === maya.id)).toMatchObject([{ title: 'Picnic' }]);
  expect((await loadInvitedItems(maya.client, Date.now())).items).toMatchObject([{ title: 'Pub quiz' }]);
});
