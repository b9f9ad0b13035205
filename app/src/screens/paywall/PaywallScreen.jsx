import { View } from 'react-native';

import { useSession } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Header } from '../../ui/Header.jsx';
import { Mark } from '../../ui/Mark.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles } from '../../ui/theme.js';
import { useAnnouncement } from '../../ui/use-announcement.js';
import { useIsShortWindow } from '../../ui/use-is-short-window.js';
import { Offer } from './Offer.jsx';
import { ProFeatures } from './ProFeatures.jsx';

const HEADLINES = {
    free: { title: 'Waxmark Pro', subtitle: 'When more is at stake.' },
    pro: { title: 'You’re on Pro', subtitle: 'All of this is ready to use.' },
};

export function PaywallScreen({ navigation }) {
    const styles = useStyles();
    const { tier } = useSession();
    const isShortWindow = useIsShortWindow();
    const { title, subtitle } = HEADLINES[tier];
    const isPro = tier === 'pro';
    useAnnouncement(isPro ? title : null);
    return (
        <Screen
            header={<Header isModal />}
            footer={isPro && <Button label="Continue" onPress={() => navigation.goBack()} />}
            contentStyle={isPro && styles.centeredContent}
        >
            <View style={[styles.panel, isShortWindow && styles.compactPanel]}>
                <View style={styles.headline}>
                    <Mark size={52} discColor="onBanner" letterColor="heroPanel" />
                    <View style={styles.titles}>
                        <Text variant="title" color="onBanner" role="heading">
                            {title}
                        </Text>
                        <Text variant="caption" color="onBanner">
                            {subtitle}
                        </Text>
                    </View>
                </View>
                <View style={styles.rule} />
                <ProFeatures isCompact={isShortWindow} />
            </View>
            {!isPro && <Offer />}
        </Screen>
    );
}

const useStyles = createThemedStyles((colors) => ({
    centeredContent: { justifyContent: 'center' },
    panel: { gap: 16, padding: 20, borderRadius: 24, backgroundColor: colors.heroPanel },
    compactPanel: { gap: 10, padding: 14 },
    headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
    titles: { maxWidth: '100%' },
    rule: { height: 1, backgroundColor: colors.onBanner, opacity: 0.2 },
}));
