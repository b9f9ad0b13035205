import { useSyncExternalStore } from 'react';

import { STORAGE_KEYS } from './storage-keys.js';

const MAX_EVENT_COUNT = 500;

const listeners = new Set();

/** Returns the value stored under `STORAGE_KEYS[name]`, or null. */
export function getDevValue(name) {
    return JSON.parse(localStorage.getItem(STORAGE_KEYS[name]));
}

export function setDevValue(name, value) {
    localStorage.setItem(STORAGE_KEYS[name], JSON.stringify(value));
    listeners.forEach((listener) => listener(name));
}

/** Calls `listener(name)` after each setDevValue. Returns the function that unsubscribes. */
export function subscribeToDevValues(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export function useDevValue(name) {
    return useSyncExternalStore(subscribeToDevValues, () => getDevValue(name));
}

/** Records an action that a phone would hand to the operating system, for the dev controls and for tests. */
export function recordDevEvent(event) {
    setDevValue('events', [...(getDevValue('events') ?? []), event].slice(-MAX_EVENT_COUNT));
}
