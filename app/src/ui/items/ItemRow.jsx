import { View } from 'react-native';

import { Card } from '../Card.jsx';
import { Text } from '../Text.jsx';
import { createThemedStyles } from '../theme.js';
import { Touchable } from '../Touchable.jsx';
import { useHasLargeText } from '../use-has-large-text.js';
import { describeCaptureTime, describeKind, describeOrigin, getNoteExcerpt } from './item-text.js';
import { ItemThumbnail } from './ItemThumbnail.jsx';
import { OriginLabel } from './OriginLabel.jsx';
import { VideoThumbnail } from './VideoThumbnail.jsx';

const THUMBNAIL_SIZE = 68;

/**
 * The card of the item at `index`. `status` is text that follows the item's kind, and `children` go below it.
 * Controls belong in `trailing` or `footer`, because a screen reader cannot reach a button inside the row's own.
 */
export function ItemRow({ item, index, status, trailing, footer, style, onPress, children }) {
    const styles = useStyles();
    const hasLargeText = useHasLargeText();
    const kindText = describeKind(item);
    const captureTime = describeCaptureTime(item);
    const excerpt = getNoteExcerpt(item);
    const nameParts = [`Item ${index + 1}`, kindText, describeOrigin(item.origin), captureTime, status, excerpt];
    return (
        <Card isPadded={false} style={style}>
            <View style={styles.row}>
                <Touchable
                    aria-label={nameParts.filter(Boolean).join(', ')}
                    style={[styles.button, !trailing && styles.fullWidthButton]}
                    onPress={onPress}
                >
                    <View>
                        {item.localVideoUri ? (
                            <VideoThumbnail uri={item.localVideoUri} size={THUMBNAIL_SIZE} />
                        ) : (
                            <ItemThumbnail kind={item.kind} source={item.thumbnailSource} size={THUMBNAIL_SIZE} />
                        )}
                        <View style={styles.number}>
                            <Text variant="badge" color="secondaryText" maxFontSizeMultiplier={1.5}>
                                {index + 1}
                            </Text>
                        </View>
                    </View>
                    <View style={[styles.summary, hasLargeText && styles.stackedSummary]}>
                        <OriginLabel origin={item.origin} />
                        {Boolean(captureTime) && <Text variant="mono">{captureTime.replace(' UTC', '\u00A0UTC')}</Text>}
                        {Boolean(excerpt) && (
                            <Text variant="caption" numberOfLines={2}>
                                {excerpt}
                            </Text>
                        )}
                        <Text variant="caption" color="secondaryText">
                            {status ? `${kindText} · ${status}` : kindText}
                        </Text>
                        {children}
                    </View>
                </Touchable>
                {trailing}
            </View>
            {footer}
        </Card>
    );
}

const useStyles = createThemedStyles((colors) => ({
    row: { flexDirection: 'row', alignItems: 'center' },
    button: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 12,
        paddingVertical: 10,
        paddingLeft: 10,
    },
    fullWidthButton: { paddingRight: 10 },
    summary: { flexGrow: 1, flexBasis: 0, gap: 3 },
    stackedSummary: { flexBasis: '100%' },
    number: {
        position: 'absolute',
        top: -1,
        left: -1,
        minWidth: 21,
        alignItems: 'center',
        paddingHorizontal: 5,
        paddingVertical: 2,
        borderBottomRightRadius: 9,
        backgroundColor: colors.card,
    },
}));
