export function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}

/** "1 visit", "1,200 visits", "5 people". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** Four characters at most: "950", "1.2k", "48k", "1.1M". */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  const [value, unit] = count < 1e6 ? [count / 1000, 'k'] : [count / 1e6, 'M'];
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${unit}`;
}
