import { View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { createThemedStyles } from './theme.js';

/** Fills a screen that has nothing to list. Takes an `icon` or an `illustration` element; `children` are its buttons. */
export function EmptyState({ icon, illustration, title, message, children }) {
    const styles = useStyles();
    return (
        <View style={styles.container}>
            {illustration ?? <Icon icon={icon} size={28} color="brand" style={styles.icon} />}
            <Text variant="title" role="heading" isCentered style={styles.title}>
                {title}
            </Text>
            <Text color="secondaryText" isCentered style={styles.message}>
                {message}
            </Text>
            {Boolean(children) && <View style={styles.buttons}>{children}</View>}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
    icon: { padding: 22, borderRadius: 36, backgroundColor: colors.brandTint },
    title: { marginTop: 20 },
    message: { maxWidth: 300, marginTop: 4 },
    buttons: { minWidth: 180, gap: 8, marginTop: 20 },
}));
