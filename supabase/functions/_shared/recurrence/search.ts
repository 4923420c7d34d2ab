/** The first match at or after a time, or Infinity. */
export type Finder = (from: number) => number;

/** The index of the first value that passes, or the list's length. All that fail must come first. */
export function firstIndex<Value>(sorted: readonly Value[], passes: (value: Value) => boolean): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(sorted[middle] as Value)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const firstAtLeast = (sorted: readonly number[], least: number): number | undefined =>
  sorted[firstIndex(sorted, (value) => value >= least)];
