import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isReopenedByUpgrade, useSession } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { describeLinkExpiry } from '../../ui/format-dates.js';
import { Text } from '../../ui/Text.jsx';
import { VerdictBanner } from '../../ui/VerdictBanner.jsx';

/** Replaces the link card once the link has expired, because there is nothing left to copy or share. */
export function ExpiredLinkCard({ record, verdict, sealHash }) {
    const navigation = useNavigation();
    const { tier } = useSession();
    const canReopen = tier === 'free' && isReopenedByUpgrade(record);
    return (
        <Card isPadded={false}>
            <VerdictBanner verdict={verdict} sealHash={sealHash} />
            <View style={styles.content}>
                <Text variant="bodyStrong">{describeLinkExpiry(record)}</Text>
                <Text variant="caption" color="secondaryText">
                    Nobody can open it now. Nothing was deleted, and you can still share a copy.
                </Text>
                {canReopen && (
                    <Button
                        label="Reopen with Pro"
                        style={styles.button}
                        onPress={() => navigation.navigate('Paywall')}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    content: { gap: 4, padding: 14 },
    button: { marginTop: 10 },
});
