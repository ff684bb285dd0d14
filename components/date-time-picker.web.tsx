import type * as Phone from './date-time-picker';

// The library has no picker for a browser, where dates and times are typed.
export const PickerButton: typeof Phone.PickerButton = () => null;
