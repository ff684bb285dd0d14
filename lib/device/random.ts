import * as Crypto from 'expo-crypto';

export function newId(): string {
  return Crypto.randomUUID();
}

/** The system's secure generator. `getRandomBytes` would use `Math.random` in development. */
export function getRandomValues(words: Uint32Array): Uint32Array {
  return Crypto.getRandomValues(words);
}
