import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** A button between two rows that moves the selected item to `index`. */
export function MoveTarget({ index, onPress }) {
    const styles = useStyles();
    return (
        <Touchable aria-label={`Move here, as item ${index + 1}`} style={styles.target} onPress={onPress}>
            <Text variant="label" color="brand">
                Move here
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: SHAPE.buttonRadius,
        backgroundColor: colors.brandTint,
    },
}));
