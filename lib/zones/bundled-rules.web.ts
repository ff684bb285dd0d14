import type * as Phone from './bundled-rules';

// Every browser that runs the app has sound zone rules, so none are bundled for it.
export const withBundledRules: typeof Phone.withBundledRules = (task) => task();
