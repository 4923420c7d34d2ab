import type { Series } from '../schemas/item.ts';
import { firstIndex, type Finder } from './search.ts';
import { startFinder } from './starts.ts';

export interface Occurrence {
  start: number;
  /** Names the occurrence, also after it has moved. */
  originalStart: number;
}

/** The occurrences that have moved, earliest first. */
export function movedOccurrences(series: Series): Occurrence[] {
  const moved: Occurrence[] = [];
  for (const { originalStart, newStart } of series.exceptions) {
    if (newStart) moved.push({ start: Date.parse(newStart), originalStart: Date.parse(originalStart) });
  }
  return moved.sort((a, b) => a.start - b.start || a.originalStart - b.originalStart);
}

/** Walks a series' occurrences in order, with its exceptions applied. Past the last, `start` is Infinity. */
export class Cursor<Walked extends Series = Series> implements Occurrence {
  readonly series: Walked;
  start = Infinity;
  originalStart = Infinity;

  private readonly startFrom: Finder;
  private readonly excepted: Set<number>;
  private readonly moved: Occurrence[];
  private nextRegular = Infinity;
  private nextMoved = 0;

  constructor(series: Walked, from: number) {
    this.series = series;
    this.startFrom = startFinder(series);
    this.excepted = new Set(series.exceptions.map((exception) => Date.parse(exception.originalStart)));
    this.moved = movedOccurrences(series);
    this.seek(from);
  }

  /** Leaps to the first occurrence at or after an instant, and gives its start. */
  seek(from: number): number {
    this.nextRegular = this.regularFrom(from);
    this.nextMoved = firstIndex(this.moved, (occurrence) => occurrence.start >= from);
    this.settle();
    return this.start;
  }

  advance(): void {
    if (this.start === this.nextRegular) this.nextRegular = this.regularFrom(this.start + 1);
    else this.nextMoved++;
    this.settle();
  }

  private regularFrom(from: number): number {
    let at = this.startFrom(from);
    while (this.excepted.has(at)) at = this.startFrom(at + 1);
    return at;
  }

  private settle(): void {
    const moved = this.moved[this.nextMoved];
    const movedIsFirst = moved !== undefined && moved.start < this.nextRegular;
    this.start = movedIsFirst ? moved.start : this.nextRegular;
    this.originalStart = movedIsFirst ? moved.originalStart : this.nextRegular;
  }
}
