import { useQuery } from '@tanstack/react-query';

import { useAccount, usePlatform, useSession } from './session-hooks.js';

export function useBillingActions() {
    return useAccount().billingActions;
}

/** Returns `{ isAvailable, plans, isLoading, error, refresh }`. A build with no Billing is not available. */
export function usePlans() {
    const isAvailable = Boolean(usePlatform().billing);
    const { getPlans } = useBillingActions();
    const query = useQuery({ queryKey: ['plans'], queryFn: getPlans, enabled: isAvailable });
    return {
        isAvailable,
        plans: query.data ?? [],
        isLoading: query.isLoading,
        error: query.error,
        refresh: query.refetch,
    };
}

/** Returns the store's `{ planId, willRenew }`, or null if it has no subscription or cannot be asked. */
export function useStoreSubscription() {
    const { billing } = usePlatform();
    const { user } = useSession();
    const query = useQuery({
        // A purchase or a renewal changes `proExpiresAt`, which asks the store again.
        queryKey: [user.id, 'subscription', user.proExpiresAt],
        queryFn: () => billing.getStatus(),
        enabled: Boolean(billing),
    });
    return query.data ?? null;
}

/** Returns whether an upgrade opens the expired `record`'s link again: it was published on Free, or as permanent. */
export function isReopenedByUpgrade(record) {
    return record.branding || record.permanent;
}

/** Returns `{ records, isLoading, error, refresh }`, with every expired record whose link an upgrade opens again. */
export function useReopeningRecords() {
    const { id: accountId, api } = useAccount();
    const query = useQuery({
        queryKey: [accountId, 'reopening-records'],
        async queryFn() {
            const records = [];
            let cursor;
            do {
                const page = await api.listRecords({ status: 'expired', cursor });
                records.push(...page.records.filter(isReopenedByUpgrade));
                cursor = page.nextCursor;
            } while (cursor);
            return records;
        },
    });
    return { records: query.data ?? [], isLoading: query.isLoading, error: query.error, refresh: query.refetch };
}
