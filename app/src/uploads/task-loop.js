import { SECOND_MS } from '@waxmark/core';

const INITIAL_BACKOFF_MS = SECOND_MS;

/**
 * Runs tasks one at a time for as long as `listTasks` returns any. A task is `{ key, run }`, and the list is derived
 * from state in order of priority, so there is no separate queue to persist or to keep in sync.
 *
 * After a failure the loop waits with exponential backoff, up to `maxBackoffMs`. A task that fails for any reason but
 * an unreachable server gets a lower priority than the others, so that it cannot block them.
 */
export function createTaskLoop({ listTasks, isEnabled, maxBackoffMs, onSuccess, onError }) {
    const failureCounts = new Map();
    let consecutiveFailureCount = 0;
    let backoffTimer = null;
    let isRunning = false;
    let isStopped = false;

    const getFailureCount = (task) => failureCounts.get(task.key) ?? 0;

    function selectNextTask() {
        if (isStopped || backoffTimer !== null || !isEnabled()) {
            return undefined;
        }
        const tasks = listTasks();
        const lowestFailureCount = Math.min(...tasks.map(getFailureCount));
        return tasks.find((task) => getFailureCount(task) === lowestFailureCount);
    }

    async function runTask(task) {
        try {
            await task.run();
            consecutiveFailureCount = 0;
            failureCounts.delete(task.key);
            onSuccess(task.key);
        } catch (error) {
            if (error.code !== 'unreachable') {
                failureCounts.set(task.key, getFailureCount(task) + 1);
            }
            if (!isStopped) {
                startBackoff(error);
                onError(task.key, error);
            }
        }
    }

    function startBackoff({ retryAfterMs = 0 }) {
        const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** consecutiveFailureCount, maxBackoffMs);
        consecutiveFailureCount += 1;
        // Jitter keeps phones from retrying simultaneously after an outage of the server.
        const jitteredMs = backoffMs * (0.5 + Math.random() / 2);
        backoffTimer = setTimeout(endBackoff, Math.max(jitteredMs, retryAfterMs));
    }

    function endBackoff() {
        clearTimeout(backoffTimer);
        backoffTimer = null;
        runPendingTasks();
    }

    async function runPendingTasks() {
        if (isRunning) {
            return;
        }
        isRunning = true;
        for (let task = selectNextTask(); task; task = selectNextTask()) {
            await runTask(task);
        }
        isRunning = false;
    }

    function resetBackoff() {
        consecutiveFailureCount = 0;
        endBackoff();
    }

    function stop() {
        isStopped = true;
        clearTimeout(backoffTimer);
    }

    return { runPendingTasks, resetBackoff, stop };
}
