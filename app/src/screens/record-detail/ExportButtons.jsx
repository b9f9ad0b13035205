import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faFileZipper } from '@fortawesome/free-solid-svg-icons/faFileZipper';
import { View } from 'react-native';

import { useRecordActions } from '../../state/index.js';
import { Icon } from '../../ui/Icon.jsx';
import { Notice } from '../../ui/Notice.jsx';
import { Spinner } from '../../ui/Spinner.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';
import { useAction } from '../../ui/use-action.js';

const EXPORTS = [
    { format: 'pdf', icon: faFileLines, title: 'PDF report', hint: 'To print or file' },
    { format: 'zip', icon: faFileZipper, title: 'Originals and proof', hint: 'A ZIP to check offline' },
];

/** An export checks the record again. `onSealBroken` is called if that check finds a change. */
export function ExportButtons({ recordId, isDisabled, onSealBroken }) {
    const styles = useStyles();
    const { shareExport } = useRecordActions();
    const sharing = useAction((format) => shareExport(recordId, format));
    const pendingFormat = sharing.isPending ? sharing.variables : null;

    function handleError(error) {
        if (error.code === 'not-sealed') {
            onSealBroken();
        }
    }

    return (
        <>
            <View style={styles.buttons}>
                {EXPORTS.map(({ format, icon, title, hint }) => (
                    <Touchable
                        key={format}
                        aria-label={`Share ${title}`}
                        accessibilityHint={hint}
                        aria-busy={format === pendingFormat}
                        disabled={isDisabled || sharing.isPending}
                        style={[styles.button, isDisabled && styles.disabled]}
                        onPress={() => sharing.mutate(format, { onError: handleError })}
                    >
                        {format === pendingFormat ? <Spinner /> : <Icon icon={icon} size={20} color="brand" />}
                        <View style={styles.labels}>
                            <Text variant="label" color="brand">
                                {title}
                            </Text>
                            <Text variant="footnote" color="secondaryText">
                                {hint}
                            </Text>
                        </View>
                    </Touchable>
                ))}
            </View>
            {sharing.isError && <Notice tone="error" message={sharing.error.message} />}
        </>
    );
}

const useStyles = createThemedStyles((colors) => ({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: -6 },
    button: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: 12,
        borderRadius: SHAPE.buttonRadius,
        backgroundColor: colors.brandTint,
    },
    labels: { flexShrink: 1 },
    disabled: { opacity: 0.45 },
}));
