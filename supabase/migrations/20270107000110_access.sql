-- Who may read which rows. No client writes to a table: every write goes through a function that checks it.

-- Some projects grant every new table and function to the API's roles. Start from nothing instead.
revoke all on all tables in schema public from anon, authenticated;
revoke all on all sequences in schema public from anon, authenticated;
alter default privileges in schema public revoke all on tables from anon, authenticated;
alter default privileges in schema public revoke all on sequences from anon, authenticated;
alter default privileges in schema public revoke all on functions from anon, authenticated;

grant select on all tables in schema public to authenticated;
grant select, insert, update, delete on all tables in schema public to service_role;

-- A deleted account's token stays valid until it expires, so even this list asks for a live profile.
create policy "account holders" on public.personas for select to authenticated
  using (exists (select from public.profiles where profiles.id = (select auth.uid())));

-- Others learn a display name and a username from the rpcs, and nothing from the table.
create policy "own" on public.profiles for select to authenticated
  using (id = (select auth.uid()));

create policy "owner and participants" on public.items for select to authenticated
  using (
    owner_id = (select auth.uid())
    or status = 'active' and id = any (array(
      select item_id from public.invites where to_id = (select auth.uid()) and state = 'accepted'
    ))
  );

create policy "readers of the item" on public.occurrence_exceptions for select to authenticated
  using (item_id = any (array(select items.id from public.items)));

create policy "readers of the item" on public.conditions for select to authenticated
  using (item_id = any (array(select items.id from public.items)));

create policy "both sides" on public.friendships for select to authenticated
  using (requester_id = (select auth.uid()) or addressee_id = (select auth.uid()));

create policy "host and guest" on public.invites for select to authenticated
  using (from_id = (select auth.uid()) or to_id = (select auth.uid()));

create policy "own" on public.memory_facts for select to authenticated
  using (user_id = (select auth.uid()));

create policy "own" on public.messages for select to authenticated
  using (user_id = (select auth.uid()));
