export function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

/** "1 visit", "1,200 visits", "5 people". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}
