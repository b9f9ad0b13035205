import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { StyleSheet } from 'react-native';

import { ListCard } from '../../ui/ListCard.jsx';
import { ListRow } from '../../ui/ListRow.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Section } from '../../ui/Section.jsx';
import { Text } from '../../ui/Text.jsx';
import { AccountCard } from './AccountCard.jsx';
import { DeleteAccountRow } from './DeleteAccountRow.jsx';
import { useOpenPrivacyPage } from './PrivacyLink.jsx';
import { SubscriptionCard } from './SubscriptionCard.jsx';

export function SettingsScreen() {
    const openPrivacyPage = useOpenPrivacyPage();
    return (
        <Screen contentStyle={styles.content}>
            <Text variant="display" role="heading" style={styles.title}>
                Settings
            </Text>
            <AccountCard />
            <Section title="Subscription">
                <SubscriptionCard />
            </Section>
            <Section title="Your data">
                <ListCard>
                    <ListRow
                        role="link"
                        icon={faShieldHalved}
                        label="Privacy"
                        hint="What is stored, and for how long"
                        trailingIcon={faArrowUpRightFromSquare}
                        onPress={openPrivacyPage}
                    />
                    <DeleteAccountRow />
                </ListCard>
            </Section>
            <Text variant="footnote" color="secondaryText" isCentered>
                Waxmark makes tamper-evident records. It is not a notary or a legal service, and guarantees no outcome.
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 24 },
    title: { marginBottom: -4 },
});
