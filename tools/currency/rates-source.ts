/** One day's rates: how much of each currency a euro buys, as exact decimals by ISO 4217 code. */
export type DailyRates = { date: string; rates: Readonly<Record<string, string>> };

/** Rejects with an `OfflineError` when there is no connection, and with any other on failure. */
export type RatesSource = { fetchRates: () => Promise<DailyRates> };

export class OfflineError extends Error {}
