/** Expo writes these into the bundle at build time, and only where each is spelled out in full. */
export const settings = {
  EXPO_PUBLIC_SUPABASE_URL: process.env.EXPO_PUBLIC_SUPABASE_URL ?? '',
  EXPO_PUBLIC_SUPABASE_KEY: process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '',
};

export const missingSettings = Object.entries(settings)
  .filter(([, value]) => value.trim() === '')
  .map(([name]) => name);
