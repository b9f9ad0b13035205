import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';
import { SHAPE } from './theme.js';

/** The bar at the top of a stacked screen: Back (Close if `isModal`), an optional `title` and a `trailing` element. */
export function Header({ title, isModal = false, trailing }) {
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <IconButton
                icon={isModal ? faXmark : faChevronLeft}
                label={isModal ? 'Close' : 'Back'}
                onPress={() => navigation.goBack()}
            />
            <View style={styles.title}>
                {Boolean(title) && (
                    <Text variant="heading" role="heading" numberOfLines={2}>
                        {title}
                    </Text>
                )}
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 4,
        paddingRight: SHAPE.screenPadding,
    },
    title: { flex: 1, paddingRight: 8 },
});
