import { StyleSheet } from 'react-native';

import { usePlans, useReopeningRecords } from '../../state/index.js';
import { LoadErrorNotice } from '../../ui/LoadError.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { PurchaseForm } from './PurchaseForm.jsx';
import { ReopeningNotice } from './ReopeningNotice.jsx';

/** Offers the plans only once it can also name the expired links that a purchase would open again. */
export function Offer() {
    const plansQuery = usePlans();
    const reopeningQuery = useReopeningRecords();

    if (!plansQuery.isAvailable) {
        return (
            <Notice message="Purchases aren’t available in this version of the app. Free records still get the full seal." />
        );
    }
    if (plansQuery.isLoading || reopeningQuery.isLoading) {
        return <Spinner label="Loading plans" size="large" style={styles.spinner} />;
    }
    const error = plansQuery.error ?? reopeningQuery.error;
    if (error || plansQuery.plans.length === 0) {
        return (
            <LoadErrorNotice
                message={error?.message ?? 'The store has no plans on sale just now.'}
                onRetry={() => Promise.all([plansQuery.refresh(), reopeningQuery.refresh()])}
            />
        );
    }
    return (
        <>
            {reopeningQuery.records.length > 0 && <ReopeningNotice records={reopeningQuery.records} />}
            <PurchaseForm plans={plansQuery.plans} />
        </>
    );
}

const styles = StyleSheet.create({
    spinner: { padding: 40 },
});
