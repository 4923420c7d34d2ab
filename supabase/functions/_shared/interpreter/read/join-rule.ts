import type { ItemRequest, Reference, Request } from '../requests.ts';
import type { Scene } from '../scene.ts';
import type { Said } from './join-plans.ts';

/** Gives what two neighbouring clauses come to, or null when it has nothing to say about them. */
export type Rule = (first: Said, second: Said, scene: Scene) => Said[] | null;

export const isAside = (request: Request): boolean =>
  request.type === 'talk' ||
  request.type === 'doubt' ||
  (request.type === 'create' && request.form !== 'command');

export const referring = (said: Said, request: ItemRequest, ref: Reference): Said => ({
  ...said,
  request: {
    ...request,
    ref: { ...ref, scope: request.ref.scope ?? ref.scope, many: request.ref.many ?? ref.many },
  },
});
