// The time grammar: tokens → spans → a When → schedules, periods and moves, or a question.
export { readSpans, TOO_MANY_SPANS } from '../spans/read.ts';
export type { Span, SpanKind, Stretch } from '../spans/span.ts';
export type { Ask, Slot } from '../spans/values.ts';
export { findUnread } from './audit.ts';
export { collectWhen, says } from './collect.ts';
export { mergeWhen } from './merge.ts';
export { resolveMove } from './move.ts';
export { resolvePeriod, resolveSelection } from './period.ts';
export { resolvePlan } from './plan.ts';
export type { Move, Period, Plan, Present, Resolved, Selection, Setting, Subject, When } from './types.ts';
