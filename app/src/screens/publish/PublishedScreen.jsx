import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';

import { useDraftActions } from '../../state/index.js';
import { Button } from '../../ui/Button.jsx';
import { Card } from '../../ui/Card.jsx';
import { EmptyState } from '../../ui/EmptyState.jsx';
import { LinkCard } from '../../ui/LinkCard.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';
import { useAction } from '../../ui/use-action.js';
import { useIsShortWindow } from '../../ui/use-is-short-window.js';
import { VerdictBanner } from '../../ui/VerdictBanner.jsx';
import { SealStamp } from './SealStamp.jsx';

const CHECK_FAILURES = {
    unverifiable: {
        icon: faCircleQuestion,
        title: 'Published, not yet checked',
        message: 'The link couldn’t be checked just now. Open the record to check it again.',
    },
    tampered: {
        icon: faTriangleExclamation,
        title: 'Don’t share this link',
        message:
            'What the server holds doesn’t match what you sent. Open the record to see what differs and to recover your originals.',
    },
};

/** Follows the Publish sheet. `link` has the props of a LinkCard, with the verdict of the app's own check. */
export function PublishedScreen({ navigation, route }) {
    const { recordId, link } = route.params;
    const { createDraft } = useDraftActions();
    const isShortWindow = useIsShortWindow();
    const creation = useAction(async () => navigation.replace('Editor', { recordId: await createDraft() }));

    const footer = (
        <>
            {creation.error && <Notice tone="error" message={creation.error.message} />}
            <View style={styles.buttons}>
                <Button label="Done" variant="secondary" style={styles.button} onPress={() => navigation.goBack()} />
                <Button
                    label="New Record"
                    variant="secondary"
                    icon={faPlus}
                    isBusy={creation.isPending}
                    style={styles.button}
                    onPress={() => creation.mutate()}
                />
            </View>
        </>
    );
    return (
        <Screen footer={footer} contentStyle={styles.content}>
            {link.verdict === 'sealed' ? (
                <View style={styles.confirmation}>
                    <SealStamp size={isShortWindow ? 52 : 112} />
                    <Text variant="title" role="heading" isCentered style={styles.heading}>
                        Your record is sealed
                    </Text>
                    <Text color="secondaryText" numberOfLines={isShortWindow ? 1 : 3} isCentered>
                        {link.title}
                    </Text>
                </View>
            ) : (
                <EmptyState {...CHECK_FAILURES[link.verdict]}>
                    <Button label="View record" onPress={() => navigation.replace('RecordDetail', { recordId })} />
                </EmptyState>
            )}
            {link.verdict === 'tampered' ? (
                <Card isPadded={false}>
                    <VerdictBanner verdict="tampered" />
                </Card>
            ) : (
                <LinkCard {...link} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: 0, paddingBottom: 4 },
    confirmation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 14 },
    heading: { marginTop: 12 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    button: { flexGrow: 1 },
});
