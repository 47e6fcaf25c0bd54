// Far quicker than toLocaleString, which may look the locale up on every call.
const COUNT = new Intl.NumberFormat();

/** "1 transaction", "2,500 transactions". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${COUNT.format(count)} ${count === 1 ? one : many}`;
}
