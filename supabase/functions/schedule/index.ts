import { createScheduleHandler } from './handler.ts';

Deno.serve(createScheduleHandler({ env: Deno.env.toObject(), clock: Date.now }));
