import { formatDuration } from '@waxmark/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../ui/Text.jsx';
import { useColors } from '../../ui/theme.js';

const MAX_SIZE = 248;
const WINDOW_HEIGHT_FRACTION = 0.33;
const STROKE_WIDTH = 8;

/** The time left until `maxDurationSec`, as a number inside a ring that empties. */
export function CountdownRing({ elapsedSec, maxDurationSec }) {
    const colors = useColors();
    const size = Math.min(MAX_SIZE, useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
    const center = size / 2;
    const circleProps = {
        cx: center,
        cy: center,
        r: center - STROKE_WIDTH / 2,
        fill: 'none',
        strokeWidth: STROKE_WIDTH,
    };
    const circumference = 2 * Math.PI * circleProps.r;
    return (
        <View accessible role="timer" style={[styles.container, { width: size, height: size }]}>
            <Svg width={size} height={size} style={styles.ring}>
                <Circle {...circleProps} stroke={colors.line} />
                <Circle
                    {...circleProps}
                    stroke={colors.brand}
                    strokeLinecap="round"
                    strokeDasharray={circumference}
                    strokeDashoffset={(circumference * elapsedSec) / maxDurationSec}
                />
            </Svg>
            <Text variant="mono" allowFontScaling={false} style={{ fontSize: size * 0.22, lineHeight: size * 0.28 }}>
                {formatDuration(Math.ceil(maxDurationSec - elapsedSec))}
            </Text>
            <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.5}>
                left of {formatDuration(maxDurationSec)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', justifyContent: 'center' },
    ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
