import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';

import { Icon } from '../../ui/Icon.jsx';
import { Text } from '../../ui/Text.jsx';
import { createThemedStyles, SHAPE } from '../../ui/theme.js';
import { Touchable } from '../../ui/Touchable.jsx';

/** Moves the item at `fromIndex` to `toIndex`. It is as wide as the menu button it replaces, so no row shifts. */
export function MoveTarget({ fromIndex, toIndex, onPress }) {
    const styles = useStyles();
    return (
        <Touchable aria-label={`Move here, as item ${toIndex + 1}`} style={styles.target} onPress={onPress}>
            <Icon icon={toIndex < fromIndex ? faArrowUp : faArrowDown} size={15} color="brand" />
            <Text variant="badge" color="brand" maxFontSizeMultiplier={1.35}>
                Here
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    target: {
        width: SHAPE.touchTarget,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 4,
        backgroundColor: colors.brandTint,
    },
}));
