import { StyleSheet, View } from 'react-native';

import { Text } from './Text.jsx';

export function Section({ title, trailing, children }) {
    return (
        <View style={styles.section}>
            <View style={styles.heading}>
                <Text variant="overline" color="secondaryText" role="heading">
                    {title}
                </Text>
                {trailing}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 10, marginTop: 8 },
    heading: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
});
