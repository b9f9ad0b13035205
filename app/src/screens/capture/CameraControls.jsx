import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useDraftItem, useSession } from '../../state/index.js';
import { describeKind, describeOrigin } from '../../ui/items/item-text.js';
import { ItemThumbnail } from '../../ui/items/ItemThumbnail.jsx';
import { Text } from '../../ui/Text.jsx';
import { SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** The camera's bottom bar: the count against the limit, the last capture, the `shutter` element and Done. */
export function CameraControls({ recordId, capture, shutter }) {
    const navigation = useNavigation();
    const { limits } = useSession();
    const { itemCount, capturedItemIds } = capture;
    const lastItem = useDraftItem(capturedItemIds.at(-1));
    return (
        <View style={styles.controls}>
            <Text variant="badge" color="onBanner" isCentered style={styles.count}>
                {itemCount} of {limits.maxItems} items
            </Text>
            <View style={styles.row}>
                <View style={styles.leading}>
                    {lastItem && (
                        <Touchable
                            aria-label={`Last capture: ${describeKind(lastItem)}, ${describeOrigin(lastItem.origin)}`}
                            disabled={capture.phase !== 'idle'}
                            onPress={() => navigation.navigate('DraftItem', { recordId, index: itemCount - 1 })}
                        >
                            <ItemThumbnail kind={lastItem.kind} source={lastItem.thumbnailSource} size={52} />
                        </Touchable>
                    )}
                </View>
                {shutter}
                <Touchable style={styles.done} onPress={() => navigation.goBack()}>
                    <Text variant="bodyStrong" color="onBanner" maxFontSizeMultiplier={1.4}>
                        {capturedItemIds.length === 0 ? 'Done' : `Done (${capturedItemIds.length})`}
                    </Text>
                </Touchable>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 10, paddingTop: 12, paddingBottom: 20, paddingHorizontal: SHAPE.screenPadding },
    count: { opacity: 0.75 },
    row: { flexDirection: 'row', alignItems: 'center' },
    leading: { flex: 1, alignItems: 'flex-start' },
    done: { flex: 1, alignSelf: 'stretch', alignItems: 'flex-end', justifyContent: 'center' },
});
