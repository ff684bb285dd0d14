import axios from 'axios';
import { isOffline } from '@/lib/device/network';
import { maxFeedSize, parseEcbFeed } from './ecb-feed';
import { OfflineError, type RatesSource } from './rates-source';

const feedUrl = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml';
const deadlineMs = 10_000;

async function download(): Promise<string> {
  const request = new AbortController();
  // On iOS `timeout` only limits silence, so a trickling reply would outlast it.
  const deadline = setTimeout(() => request.abort(), deadlineMs);
  try {
    const { data } = await axios.get<string>(feedUrl, {
      timeout: deadlineMs,
      signal: request.signal,
      responseType: 'text',
      // React Native would otherwise keep and send the host's cookies.
      withCredentials: false,
      onDownloadProgress: ({ loaded }) => {
        if (loaded >= maxFeedSize) request.abort();
      },
    });
    return data;
  } finally {
    clearTimeout(deadline);
  }
}

/** The app's only use of the network. */
export const ecbSource: RatesSource = {
  async fetchRates() {
    if (await isOffline()) throw new OfflineError();
    const feed = parseEcbFeed(await download());
    if (!feed.ok) throw new Error(feed.error);
    return feed.value;
  },
};
