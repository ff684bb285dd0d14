import type * as Phone from './photos';

// A browser has no Photos, and expo-media-library throws there as soon as it is imported.
export const saveToPhotos: typeof Phone.saveToPhotos = async () => 'unavailable';
