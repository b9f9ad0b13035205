import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Gives `children` the largest frame of `aspectRatio` that fits. iOS crops each photo to the shape of the preview, so
 * any other shape than the sensor's would cut off part of the scene.
 */
export function Viewfinder({ aspectRatio, children }) {
    const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
    const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
    return (
        <View style={styles.container} onLayout={(event) => setAvailableSize(event.nativeEvent.layout)}>
            <View testID="viewfinder" style={{ width, aspectRatio }}>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
