// The one door to the code that the app shares with the functions.
export * from '../../../supabase/functions/_shared/schemas/account.ts';
export * from '../../../supabase/functions/_shared/schemas/errors.ts';
export * from '../../../supabase/functions/_shared/schemas/item.ts';
export * from '../../../supabase/functions/_shared/schemas/limits.ts';
export * from '../../../supabase/functions/_shared/schemas/message.ts';
export * from '../../../supabase/functions/_shared/schemas/schedule.ts';
export * from '../../../supabase/functions/_shared/schemas/time.ts';
export * from '../../../supabase/functions/_shared/schemas/tools.ts';
export * from '../../../supabase/functions/_shared/time/format.ts';
export * from '../../../supabase/functions/_shared/time/local.ts';
