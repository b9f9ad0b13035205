import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { View } from 'react-native';

import { useColors } from './theme.js';

/** A decorative Font Awesome `icon`. `color` is the name of a theme colour. */
export function Icon({ icon, size = 18, color = 'text', style }) {
    const colors = useColors();
    return (
        <View aria-hidden style={style}>
            <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
        </View>
    );
}
