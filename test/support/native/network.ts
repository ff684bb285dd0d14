// Stands in below NetInfo and axios, so their own JavaScript runs and no request leaves the test.
import { DeviceEventEmitter } from 'react-native';

let connected;

const connection = () => ({ type: connected ? 'wifi' : 'none', isConnected: connected });

export const network = {
  /** Every request sent, in order. One stays open until the test answers it. */
  requests: [],
  /** `null` is the system not knowing yet. A silent change is one made while the app slept. */
  setConnected(value: boolean | null, { silently = false } = {}) {
    connected = value;
    if (!silently) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
  },
};

class Request extends EventTarget {
  // React Native's default, unlike a browser's.
  withCredentials = true;
  aborted = false;
  onloadend = null;
  open(method, url) {
    Object.assign(this, { method, url });
  }
  setRequestHeader() {}
  getAllResponseHeaders() {
    return '';
  }
  send() {
    network.requests.push(this);
  }
  abort() {
    this.aborted = true;
  }

  receive(loaded) {
    this.dispatchEvent(Object.assign(new Event('progress'), { loaded }));
  }
  answer(responseText, status = 200) {
    Object.assign(this, { responseText, status });
    this.onloadend();
  }
  fail() {
    this.onerror();
  }
}
globalThis.XMLHttpRequest = Request;

const mockNativeModule = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => connection(),
};
jest.mock(
  '@/node_modules/@react-native-community/netinfo/lib/commonjs/internal/nativeModule',
  () => ({
    __esModule: true,
    default: mockNativeModule,
  }),
);

beforeEach(() => {
  network.requests = [];
  network.setConnected(true);
});
