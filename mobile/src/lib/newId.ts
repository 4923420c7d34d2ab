import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer randomUUID only over HTTPS, and a phone may open the web build without it. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(15));
  const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
