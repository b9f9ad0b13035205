import { StyleSheet, View } from 'react-native';

import { Header } from '../../ui/Header.jsx';
import { Screen } from '../../ui/Screen.jsx';
import { Text } from '../../ui/Text.jsx';

/** The layout of one step of creating an account or resetting a password. */
export function AuthStep({ title, description, children }) {
    return (
        <Screen header={<Header />}>
            <View style={styles.introduction}>
                <Text variant="display" role="heading">
                    {title}
                </Text>
                <Text color="secondaryText">{description}</Text>
            </View>
            {children}
        </Screen>
    );
}

const styles = StyleSheet.create({
    introduction: { gap: 4, marginBottom: 8 },
});
