// jest-expo's own stand-in returns zeros.
jest.mock('expo-crypto', () => {
  const { createHash, webcrypto } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    randomUUID: jest.fn(() => webcrypto.randomUUID()),
    getRandomValues: jest.fn((array) => webcrypto.getRandomValues(array)),
  };
});
