import { useCallback, useEffect, useRef, useState } from 'preact/hooks';

const IDLE_STATE = { status: 'idle' };

/**
 * Tracks one cancellable asynchronous action. `runTask(action)` cancels the previous run and calls
 * `action({ signal, onProgress })`. `status` is `idle`, `running` (with `progress`), `done` (with `value`) or `failed`
 * (with `error`). `resetTask()` cancels the run and returns to `idle`. Unmounting also cancels it.
 */
export function useTask() {
    const [state, setState] = useState(IDLE_STATE);
    const controllerRef = useRef(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    const runTask = useCallback(async (action) => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        const { signal } = controllerRef.current;
        const updateState = (nextState) => !signal.aborted && setState(nextState);
        const onProgress = (progress) => updateState({ status: 'running', progress });
        onProgress(null);
        try {
            updateState({ status: 'done', value: await action({ signal, onProgress }) });
        } catch (error) {
            updateState({ status: 'failed', error });
        }
    }, []);

    const resetTask = useCallback(() => {
        controllerRef.current?.abort();
        setState(IDLE_STATE);
    }, []);

    return { ...state, runTask, resetTask };
}
