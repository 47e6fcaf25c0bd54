/** At most this many items, evenly spaced over the whole list. */
export function spreadOver<Item>(items: readonly Item[], most: number): Item[] {
  const step = Math.ceil(items.length / most);
  return items.filter((_, at) => at % step === 0);
}
