import { createTickHandler } from './handler.ts';

Deno.serve(createTickHandler({ env: Deno.env.toObject(), clock: Date.now }));
