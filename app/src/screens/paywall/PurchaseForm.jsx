import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBillingActions } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAction } from '../../ui/use-action.js';
import { PrivacyLink } from '../settings/PrivacyLink.jsx';
import { PlanOption } from './PlanOption.jsx';

// The outcomes that leave the user on Free without being errors.
const OUTCOME_MESSAGES = {
    cancelled: 'Cancelled. You haven’t been charged.',
    'nothing-to-restore': 'This store account has no subscription to restore.',
};

export function PurchaseForm({ plans }) {
    const { purchasePlan, restorePurchases } = useBillingActions();
    const orderedPlans = ['year', 'month'].flatMap((period) => plans.filter((plan) => plan.period === period));
    const [selectedPlanId, setSelectedPlanId] = useState(null);
    const selectedPlan = orderedPlans.find((plan) => plan.id === selectedPlanId) ?? orderedPlans[0];
    const transaction = useAction((type) => (type === 'purchase' ? purchasePlan(selectedPlan.id) : restorePurchases()));
    const pendingType = transaction.isPending ? transaction.variables : null;
    const outcomeMessage = OUTCOME_MESSAGES[transaction.data];

    return (
        <View style={styles.form}>
            <View role="radiogroup" aria-label="Plans" style={styles.plans}>
                {orderedPlans.map((plan) => (
                    <PlanOption
                        key={plan.id}
                        plan={plan}
                        isSelected={plan === selectedPlan}
                        isDisabled={transaction.isPending}
                        onSelect={() => setSelectedPlanId(plan.id)}
                    />
                ))}
            </View>
            {transaction.isError && <Notice tone="error" message={transaction.error.message} />}
            {Boolean(outcomeMessage) && <Notice tone="warning" message={outcomeMessage} />}
            <Button
                label="Subscribe"
                isBusy={pendingType === 'purchase'}
                isDisabled={pendingType === 'restore'}
                onPress={() => transaction.mutate('purchase')}
            />
            <Text variant="footnote" color="secondaryText" isCentered>
                Renews automatically at {selectedPlan.price} a {selectedPlan.period} until you cancel. Cancel in your
                app store at least a day before it renews.
            </Text>
            <View style={styles.links}>
                <Button
                    label="Restore purchases"
                    variant="text"
                    isBusy={pendingType === 'restore'}
                    isDisabled={pendingType === 'purchase'}
                    onPress={() => transaction.mutate('restore')}
                />
                <PrivacyLink />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    form: { gap: 12 },
    plans: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 32, marginTop: -8 },
});
