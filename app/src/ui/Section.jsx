import { StyleSheet, View } from 'react-native';

import { Text } from './Text.jsx';

export function Section({ title, children }) {
    return (
        <View style={styles.section}>
            <Text variant="overline" color="secondaryText" role="heading">
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10, marginTop: 8 },
});
