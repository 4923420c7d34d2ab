import { connectBackend } from '../_shared/http/backend.ts';
import { endpoint, readBody, type Handler, type HandlerSettings } from '../_shared/http/endpoint.ts';
import { deleteAccount } from '../_shared/repositories/account.ts';
import { deleteAccountRequest } from '../_shared/schemas/account.ts';

export function createDeleteAccountHandler({ env, clock }: HandlerSettings): Handler {
  const backend = connectBackend(env);
  return endpoint(async (request) => {
    const caller = await backend.identify(request);
    await readBody(request, deleteAccountRequest);
    await deleteAccount(backend.service, caller.id, clock());
    return { deleted: true };
  });
}
