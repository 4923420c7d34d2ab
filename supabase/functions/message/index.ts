import { createMessageHandler } from './handler.ts';

Deno.serve(createMessageHandler({ env: Deno.env.toObject(), clock: Date.now }));
