// Injection tokens for the providers that are not classes.

/** The result of parseSettings. */
export const SETTINGS = Symbol('settings');

/** `{ now(): Date }`. Every rule reads the time from here, never from `Date.now()` or SQL's `now()`. */
export const CLOCK = Symbol('clock');

/** A pino logger. */
export const LOGGER = Symbol('logger');

/** A jose key resolver for Google ID tokens. */
export const GOOGLE_KEYS = Symbol('googleKeys');

/** The purchase checker, or null if every purchase is refused. */
export const PURCHASE_CHECKER = Symbol('purchaseChecker');

/** The result of createStore. */
export const STORE = Symbol('store');
