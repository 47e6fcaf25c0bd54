import QuickLRU from 'quick-lru';

/** Keeps the answers for about `maxSize` of the latest keys. */
export function memoised<T>(maxSize: number): (key: string, find: () => T) => T {
  const memo = new QuickLRU<string, T>({ maxSize });
  return (key, find) => {
    let found = memo.get(key);
    if (found === undefined) memo.set(key, (found = find()));
    return found;
  };
}
