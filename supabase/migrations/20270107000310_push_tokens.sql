-- A push token names a phone, so it belongs to the account that last signed in there.

create function public.claim_push_token(p_token text)
returns void language plpgsql security definer set search_path = '' as $$
begin
  if p_token is null or char_length(p_token) not between 1 and 1024 then
    raise exception 'A push token holds 1 to 1,024 characters.' using errcode = 'PT400';
  end if;
  update public.profiles set push_token = null where push_token = p_token and id <> auth.uid();
  update public.profiles set push_token = p_token where id = auth.uid();
  if not found then
    raise exception 'Sign in again.' using errcode = 'PT401';
  end if;
end $$;

-- Given a token, it leaves the account alone if another phone has taken over since.
create function public.release_push_token(p_token text default null)
returns void language sql security definer set search_path = '' as $$
  update public.profiles set push_token = null
  where id = auth.uid() and push_token = coalesce(p_token, push_token);
$$;

revoke all on function public.claim_push_token, public.release_push_token from public, anon;
grant execute on function public.claim_push_token, public.release_push_token to authenticated;
