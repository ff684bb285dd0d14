const fresh = () => ({ allowed: true, requests: [], saved: [], temporaryFiles: new Set() });

/** The photo library, and the captures that are still on the disk. */
export const photos = fresh();
const mockPhotos = photos;

jest.mock('expo-media-library', () => ({
  async requestPermissionsAsync(writeOnly, granular) {
    mockPhotos.requests.push({ writeOnly, granular });
    return { granted: mockPhotos.allowed };
  },
  Asset: { create: jest.fn(async (uri) => mockPhotos.saved.push(uri)) },
}));

// Nothing is drawn here: a capture is the PNG signature alone. The browser tests read real ones.
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async (_view, { result }) => {
    if (result === 'base64') return 'iVBORw0KGgo=';
    const path = `${require('react-native').Platform.OS === 'ios' ? '' : 'file://'}/tmp/capture.png`;
    mockPhotos.temporaryFiles.add(path);
    return path;
  }),
  releaseCapture: (path) => mockPhotos.temporaryFiles.delete(path),
}));

beforeEach(() => Object.assign(photos, fresh()));
