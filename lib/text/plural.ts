/** "1 lap", "2 laps". Hermes has no `Intl.PluralRules`, and the app speaks English only. */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
