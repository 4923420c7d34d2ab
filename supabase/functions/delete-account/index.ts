import { createDeleteAccountHandler } from './handler.ts';

Deno.serve(createDeleteAccountHandler({ env: Deno.env.toObject(), clock: Date.now }));
