export const lastOf = (list) => list[list.length - 1];

export const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export const sumOf = (items, field) => sum(items.map((item) => item[field]));

export const byTime = (a, b) => a.t - b.t;

/** Cuts a list wherever two neighbours do not `belongTogether`. */
export function groupRuns(list, belongTogether) {
  const runs = [];
  list.forEach((item, i) => {
    if (i > 0 && belongTogether(list[i - 1], item)) lastOf(runs).push(item);
    else runs.push([item]);
  });
  return runs;
}

export function median(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}
