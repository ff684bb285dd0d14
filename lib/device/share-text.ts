import { Share } from 'react-native';

export type ShareResult = 'shared' | 'unavailable';

/** Closing the sheet without choosing counts as shared: the user saw it and needs no message. */
export function shareText(message: string): Promise<ShareResult> {
  return Share.share({ message }).then(
    () => 'shared',
    (error: Error) => (error.name === 'AbortError' ? 'shared' : 'unavailable'),
  );
}
