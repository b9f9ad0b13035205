import { StyleSheet } from 'react-native';

import { usePlans, useReopeningRecords } from '../../state/index.js';
import { LoadErrorNotice } from '../../ui/LoadError.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { PurchaseForm } from './PurchaseForm.jsx';
import { ReopeningNotice } from './ReopeningNotice.jsx';

/** Offers the plans only once it can also name the expired links that a purchase would open again. */
export function Offer() {
    const catalog = usePlans();
    const reopening = useReopeningRecords();

    if (!catalog.isAvailable) {
        return (
            <Notice message="Purchases aren’t available in this version of the app. Free records still get the full seal." />
        );
    }
    if (catalog.isLoading || reopening.isLoading) {
        return <Spinner label="Loading plans" size="large" style={styles.spinner} />;
    }
    const error = catalog.error ?? reopening.error;
    if (error || catalog.plans.length === 0) {
        return (
            <LoadErrorNotice
                message={error?.message ?? 'The store has no plans on sale just now.'}
                onRetry={() => Promise.all([catalog.refresh(), reopening.refresh()])}
            />
        );
    }
    return (
        <>
            {reopening.records.length > 0 && <ReopeningNotice records={reopening.records} />}
            <PurchaseForm plans={catalog.plans} />
        </>
    );
}

const styles = StyleSheet.create({
    spinner: { padding: 40 },
});
