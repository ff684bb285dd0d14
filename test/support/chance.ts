import { createCipheriv, createHash } from 'node:crypto';

/** A repeatable stand-in for the system's generator: the AES key stream of a seed. */
export function seededSource(seed) {
  const key = createHash('sha256').update(String(seed)).digest();
  const stream = createCipheriv('aes-256-ctr', key, Buffer.alloc(16));
  return (words) => {
    new Uint8Array(words.buffer).set(stream.update(Buffer.alloc(words.byteLength)));
    return words;
  };
}

/** Pearson's chi-squared test that `kinds` outcomes are equally likely, at five deviations. */
export function isEven(draws, kinds) {
  const counts = new Map();
  for (const draw of draws) counts.set(draw, (counts.get(draw) ?? 0) + 1);
  const expected = draws.length / kinds;
  const chiSquared = [...counts.values()].reduce(
    (sum, count) => sum + (count - expected) ** 2 / expected,
    0,
  );
  // The Wilson–Hilferty approximation of the critical value.
  const variance = 2 / (9 * (kinds - 1));
  const limit = (kinds - 1) * (1 - variance + 5 * Math.sqrt(variance)) ** 3;
  return counts.size === kinds && chiSquared < limit;
}
