/** The result of createStore. */
export const STORE = Symbol('store');
