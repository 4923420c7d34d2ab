-- A push token names a phone, so it belongs to the account that last signed in there.

create function public.claim_push_token(p_token text)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  if p_token is null or char_length(p_token) not between 1 and 1024 then
    raise sqlstate 'PT400' using message = 'A push token holds 1 to 1,024 characters.';
  end if;
  update public.profiles set push_token = null where push_token = p_token and id <> v_me;
  update public.profiles set push_token = p_token where id = v_me and push_token is distinct from p_token;
end $$;

-- Given a token, it leaves the account alone if another phone has taken over since.
create function public.release_push_token(p_token text default null)
returns void language plpgsql security definer set search_path = '' as $$
declare
  v_me uuid := private.me();
begin
  update public.profiles set push_token = null where id = v_me and push_token = coalesce(p_token, push_token);
end $$;

revoke all on function public.claim_push_token, public.release_push_token from public, anon;
grant execute on function public.claim_push_token, public.release_push_token to authenticated;
