/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Null where `values` is empty. */
export function calculateMean(values: readonly number[]): number | null {
  return values.length > 0 ? sumValues(values) / values.length : null;
}

export function calculateMeanValue(samples: readonly { readonly value: number }[]): number | null {
  return calculateMean(samples.map(({ value }) => value));
}
