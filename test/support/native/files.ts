/** The files that the app wrote, by address, and those that it handed to the share sheet. */
export const files = { written: new Map(), shared: [] };
const mockFiles = files;

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return [...mockFiles.written.keys()].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    write(content) {
      mockFiles.written.set(this.uri, content);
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
    mockFiles.shared.push({ uri, ...options, content: mockFiles.written.get(uri) });
  }),
}));

beforeEach(() => Object.assign(files, { written: new Map(), shared: [] }));
