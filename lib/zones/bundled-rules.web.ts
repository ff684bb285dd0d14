import type * as Phone from './bundled-rules';

// Browsers have sound zone rules, at most a few changes behind, so none are downloaded for them.
export const withBundledRules: typeof Phone.withBundledRules = undefined;
