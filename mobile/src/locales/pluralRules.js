// Browsers and Node have Intl.PluralRules; only phones need the polyfill.
export {};
