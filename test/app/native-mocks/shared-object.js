import { EventEmitter } from 'node:events';

import { useEffect, useState } from 'react';

import { nativeState } from './native-state.js';

/** The event interface of Expo's SharedObject. */
export class FakeSharedObject extends EventEmitter {
    addListener(eventName, listener) {
        this.on(eventName, listener);
        return { remove: () => this.off(eventName, listener) };
    }
}

/** Returns the result of `createObject()` for the component's lifetime, and exposes it as `nativeState[key]`. */
export function useNativeObject(key, createObject) {
    const [nativeObject] = useState(createObject);
    useEffect(() => {
        nativeState[key] = nativeObject;
    }, [key, nativeObject]);
    return nativeObject;
}
