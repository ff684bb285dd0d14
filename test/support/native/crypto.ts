// jest-expo's own stand-in returns zeros.
jest.mock('expo-crypto', () => {
  const { webcrypto } = require('node:crypto');
  return {
    randomUUID: jest.fn(() => webcrypto.randomUUID()),
    getRandomValues: jest.fn((array) => webcrypto.getRandomValues(array)),
  };
});
