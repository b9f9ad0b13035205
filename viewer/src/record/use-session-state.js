import { useLayoutEffect, useReducer } from 'preact/hooks';

/** Returns the state of a RecordSession, if there is one, and renders the component again when it changes. */
export function useSessionState(session) {
    const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);
    useLayoutEffect(() => session?.subscribe(requestRender), [session]);
    return session?.state;
}
