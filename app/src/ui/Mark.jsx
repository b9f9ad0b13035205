import { MARK } from '@waxmark/core';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { useColors } from './theme.js';

export function Mark({ size = 64, discColor = 'brand', letterColor = 'onBrand' }) {
    const colors = useColors();
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox={MARK.viewBox}>
                <Path d={MARK.discPath} fill={colors[discColor]} />
                <G fill="none" stroke={colors[letterColor]} strokeLinecap="round" strokeLinejoin="round">
                    <Circle {...MARK.ring} />
                    <Path d={MARK.letterPath} strokeWidth={MARK.letterStrokeWidth} />
                </G>
            </Svg>
        </View>
    );
}
