import { disk } from './sqlite';

/** What the app wrote, by address, what it handed to the share sheet, and what the user will pick. */
export const files = { written: new Map(), shared: [], toPick: undefined, sheetFails: false };
const mockFiles = files;
const mockDisk = disk;

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return [...mockFiles.written.keys()].some((uri) => uri.startsWith(this.uri));
    }
    get size() {
      return Buffer.byteLength(mockFiles.written.get(this.uri));
    }
    create() {}
    write(content) {
      mockFiles.written.set(this.uri, content);
    }
    async bytes() {
      if (this.uri === 'file:///data/everyday.db') return mockDisk.bytes();
      return Buffer.from(mockFiles.written.get(this.uri));
    }
    async text() {
      // iOS rejects bytes that are not UTF-8, and Android replaces them.
      const fatal = require('react-native').Platform.OS === 'ios';
      const { TextDecoder } = require('node:util');
      return new TextDecoder('utf-8', { fatal, ignoreBOM: true }).decode(await this.bytes());
    }
    delete() {
      for (const uri of mockFiles.written.keys())
        if (uri.startsWith(this.uri)) mockFiles.written.delete(uri);
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };
});

jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(async (uri, options) => {
    if (mockFiles.sheetFails) throw new Error('Another share request is being processed now');
    mockFiles.shared.push({ uri, ...options, content: mockFiles.written.get(uri) });
  }),
}));

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (mockFiles.toPick === undefined) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/copy';
    mockFiles.written.set(uri, mockFiles.toPick);
    return { canceled: false, assets: [{ uri }] };
  },
}));

beforeEach(() =>
  Object.assign(files, { written: new Map(), shared: [], toPick: undefined, sheetFails: false }),
);
