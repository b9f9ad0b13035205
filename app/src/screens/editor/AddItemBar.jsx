import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faMicrophone } from '@fortawesome/free-solid-svg-icons/faMicrophone';
import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';
import { useNavigation } from '@react-navigation/native';
import { findItemCountViolation, findItemViolation } from '@waxmark/core';
import { View } from 'react-native';

import { useSession } from '../../state/index.js';
import { Icon } from '../../ui/Icon.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { useAttachFromLibrary } from './use-attach-from-library.js';
import { useRefusalDialog } from './use-refusal-dialog.js';

export function AddItemBar({ recordId, itemCount }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const { tier } = useSession();
    const showRefusal = useRefusalDialog();
    const { attachFromLibrary, isPicking } = useAttachFromLibrary(recordId, itemCount);
    const isVideoLocked = findItemViolation({ kind: 'video' }, tier) !== null;

    function addIfNotFull(addItem) {
        const violation = findItemCountViolation(itemCount + 1, tier);
        if (violation) {
            showRefusal({ title: 'This record is full', message: violation.message, codes: [violation.code] });
        } else {
            addItem();
        }
    }

    function openScreen(routeName, params) {
        addIfNotFull(() => navigation.navigate(routeName, { recordId, ...params }));
    }

    return (
        <View role="toolbar" aria-label="Add an item" style={styles.bar}>
            <AddItemButton icon={faCamera} label="Photo" onPress={() => openScreen('Camera', { kind: 'photo' })} />
            <AddItemButton icon={faMicrophone} label="Voice" onPress={() => openScreen('Recorder')} />
            <AddItemButton
                icon={faVideo}
                label="Video"
                needsPro={isVideoLocked}
                onPress={() =>
                    isVideoLocked ? navigation.navigate('Paywall') : openScreen('Camera', { kind: 'video' })
                }
            />
            <AddItemButton icon={faPen} label="Note" onPress={() => openScreen('Note')} />
            <AddItemButton
                icon={faPaperclip}
                label="Attach"
                name="Attach from library"
                isBusy={isPicking}
                onPress={() => addIfNotFull(attachFromLibrary)}
            />
        </View>
    );
}

// Five labels share one row, so they scale only a little. As in a tab bar, iOS magnifies one on a long press.
function AddItemButton({ icon, label, name = label, needsPro = false, isBusy = false, onPress }) {
    const styles = useStyles();
    return (
        <Touchable
            aria-label={name}
            aria-busy={isBusy}
            disabled={isBusy}
            accessibilityHint={needsPro ? 'Needs Pro' : undefined}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            style={styles.button}
            onPress={onPress}
        >
            <View style={styles.tile}>
                {isBusy ? <Spinner /> : <Icon icon={icon} size={19} color="brand" />}
                {needsPro && (
                    <Text variant="badge" color="page" allowFontScaling={false} style={styles.proBadge}>
                        PRO
                    </Text>
                )}
            </View>
            <Text variant="badge" maxFontSizeMultiplier={1.35}>
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 2 },
    button: { alignItems: 'center', gap: 4 },
    tile: {
        width: 52,
        height: 46,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: SHAPE.buttonRadius,
        backgroundColor: colors.brandTint,
    },
    proBadge: {
        position: 'absolute',
        top: -7,
        right: -4,
        paddingHorizontal: 5,
        borderRadius: 6,
        backgroundColor: colors.text,
        fontSize: 10,
        overflow: 'hidden',
    },
}));
