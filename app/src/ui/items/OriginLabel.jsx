import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faPaperclip } from '@fortawesome/free-solid-svg-icons/faPaperclip';
import { View } from 'react-native';

import { Icon } from '../Icon.jsx';
import { Text } from '../Text.jsx';
import { createThemedStyles } from '../theme.js';
import { describeOrigin } from './item-text.js';

const APPEARANCES = {
    live: { icon: faCircleDot, color: 'onBrand' },
    attached: { icon: faPaperclip, color: 'text' },
    pending: { icon: faHourglassHalf, color: 'secondaryText' },
};

/** `origin` is `live`, `attached` or `pending`. Fill, border and icon differ, so colour is never the only cue. */
export function OriginLabel({ origin }) {
    const styles = useStyles();
    const { icon, color } = APPEARANCES[origin];
    return (
        <View style={[styles.label, styles[origin]]}>
            <Icon icon={icon} size={11} color={color} />
            <Text variant="badge" color={color} style={[styles.text, origin === 'live' && styles.liveText]}>
                {describeOrigin(origin)}
            </Text>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    label: {
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 7,
        paddingVertical: 3,
        borderWidth: 1,
        borderRadius: 7,
    },
    live: { borderColor: colors.brand, backgroundColor: colors.brand },
    attached: { borderColor: colors.secondaryText, borderStyle: 'dashed' },
    pending: { paddingHorizontal: 0, borderColor: 'transparent' },
    text: { flexShrink: 1 },
    liveText: { letterSpacing: 0.5 },
}));
