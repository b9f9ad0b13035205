import { StyleSheet, View } from 'react-native';

import { useSession } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Header } from '../../ui/Header.jsx';
import { Mark } from '../../ui/Mark.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAnnouncement } from '../../ui/use-announcement.js';
import { Offer } from './Offer.jsx';
import { ProFeatures } from './ProFeatures.jsx';

const HEADLINES = {
    free: { title: 'Waxmark Pro', subtitle: 'For when more is at stake.' },
    pro: { title: 'You’re on Pro', subtitle: 'All of this is ready to use.' },
};

export function PaywallScreen({ navigation }) {
    const { tier } = useSession();
    const { title, subtitle } = HEADLINES[tier];
    const isPro = tier === 'pro';
    useAnnouncement(isPro ? title : null);
    return (
        <Screen
            header={<Header isModal />}
            footer={isPro && <Button label="Continue" onPress={() => navigation.goBack()} />}
        >
            <View style={styles.headline}>
                <View style={styles.titles}>
                    <Text variant="display" role="heading">
                        {title}
                    </Text>
                    <Text color="secondaryText">{subtitle}</Text>
                </View>
                <Mark size={56} />
            </View>
            <ProFeatures />
            {!isPro && <Offer />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    headline: { flexDirection: 'row', alignItems: 'center' },
    titles: { flex: 1 },
});
