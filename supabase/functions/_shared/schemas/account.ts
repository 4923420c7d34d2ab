import { z } from 'zod';
import { LIMITS } from './limits.ts';
import type { Instant } from './time.ts';

export const personaId = z.enum(['warm', 'direct', 'playful', 'formal']);
export const units = z.enum(['C', 'F']);
export const displayName = z.string('Use 2 to 40 characters.').trim().min(2).max(40);
export const username = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((typed) => typed.replace(/^@/, ''))
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters, digits or underscores.');
export const factText = z
  .string()
  .trim()
  .min(1, 'Write something to remember.')
  .max(LIMITS.factLength, `A fact holds up to ${LIMITS.factLength} characters.`);

export type PersonaId = z.infer<typeof personaId>;
export type Units = z.infer<typeof units>;

export const toCelsius = (degrees: number, from: Units): number =>
  from === 'F' ? ((degrees - 32) * 5) / 9 : degrees;
export const fromCelsius = (celsius: number, to: Units): number =>
  to === 'F' ? (celsius * 9) / 5 + 32 : celsius;

/** All that other users can see of someone. */
export interface Person {
  id: string;
  displayName: string;
  username: string;
}

export interface Profile extends Person {
  /** False while the name and username are generated ones. */
  named: boolean;
  /** Null until the first device reports one. */
  timeZone: string | null;
  /** Follows the device, so that text written by the server reads like the phone's own clock. */
  clock24: boolean;
  units: Units;
  personaId: PersonaId;
  weatherLeadMin: number;
  /** Null turns event alerts off. */
  eventLeadMin: number | null;
  homeCity: string | null;
  homeLat: number | null;
  homeLon: number | null;
}

/** A profile whose zone is settled: the user whom a request acts for. */
export type Viewer = Profile & { timeZone: string };

export interface Fact {
  id: string;
  text: string;
  source: 'chat' | 'manual';
  createdAt: Instant;
}

export const deleteAccountRequest = z.object({ confirm: z.literal('DELETE', 'Type DELETE to confirm.') });
