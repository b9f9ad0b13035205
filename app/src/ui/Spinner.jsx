import { ActivityIndicator } from 'react-native';

import { useColors } from './theme.js';

/** Without a `label` the spinner is decorative, and screen readers skip it. */
export function Spinner({ label, color = 'brand', size = 'small', style }) {
    const colors = useColors();
    return (
        <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[color]} size={size} style={style} />
    );
}
