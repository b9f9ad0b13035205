import { useNavigation } from '@react-navigation/native';
import { formatDurationInWords } from '@waxmark/core';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { useSession, useStoreSubscription } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { formatLocalDate } from '../../ui/format-dates.js';
import { Mark } from '../../ui/Mark.jsx';
import { Text } from '../../ui/Text.jsx';

const STORE_SUBSCRIPTIONS_URL =
    Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionCard() {
    const { tier, user, limits } = useSession();
    return tier === 'pro' ? <ProPlanCard proExpiresAt={user.proExpiresAt} /> : <FreePlanCard limits={limits} />;
}

function FreePlanCard({ limits }) {
    const navigation = useNavigation();
    return (
        <Card>
            <View>
                <Text variant="heading">Free plan</Text>
                <Text variant="caption" color="secondaryText">
                    Up to {limits.maxItems} items a record, voice notes of {formatDurationInWords(limits.maxVoiceSec)},
                    and links that last {limits.linkDays} days.
                </Text>
            </View>
            <Button label="Upgrade to Pro" onPress={() => navigation.navigate('Paywall')} />
        </Card>
    );
}

function ProPlanCard({ proExpiresAt }) {
    // Null when Pro was granted by the operator or bought with another store account.
    const storeSubscription = useStoreSubscription();
    return (
        <Card>
            <View style={styles.summary}>
                <Mark size={48} />
                <View style={styles.labels}>
                    <Text variant="heading">Pro plan</Text>
                    <Text variant="caption" color="secondaryText">
                        {describeProPeriod(proExpiresAt, storeSubscription)}
                    </Text>
                </View>
            </View>
            {storeSubscription && (
                <Button
                    label="Manage subscription"
                    role="link"
                    variant="secondary"
                    onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
                />
            )}
        </Card>
    );
}

function describeProPeriod(proExpiresAt, storeSubscription) {
    if (proExpiresAt === null) {
        return 'Active, with no end date';
    }
    return `${storeSubscription?.willRenew ? 'Renews on' : 'Active until'} ${formatLocalDate(proExpiresAt)}`;
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    labels: { flex: 1 },
});
