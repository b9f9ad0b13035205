import { useMutation } from '@tanstack/react-query';

/**
 * Tracks the progress and the error of the async `action`, as a TanStack Query mutation. It runs while offline too,
 * so that the user gets an error and not a paused button, and its arguments (passwords) are not kept in the cache.
 */
export function useAction(action) {
    return useMutation({ mutationFn: (input) => action(input), networkMode: 'always', gcTime: 0 });
}
