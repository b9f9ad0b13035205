import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { SHAPE } from './theme.js';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A slider from 0 to `maximumValue`. A screen reader speaks `valueText` if it is given, and adjusts the value through
 * `onIncrement` and `onDecrement`. The native slider is hidden from it, because that calls `onSlidingComplete` only
 * after a touch.
 */
export function Slider({ label, value, maximumValue, valueText, style, onIncrement, onDecrement, ...sliderProps }) {
    const actionHandlers = { increment: onIncrement, decrement: onDecrement };
    return (
        <View
            accessible
            // Not role="slider", which React Native does not map to iOS's adjustable trait.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={maximumValue > 0 ? Math.round((value / maximumValue) * 100) : 0}
            aria-valuetext={valueText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            style={style}
            onAccessibilityAction={({ nativeEvent }) => actionHandlers[nativeEvent.actionName]()}
        >
            <View aria-hidden>
                <NativeSlider value={value} maximumValue={maximumValue} style={styles.slider} {...sliderProps} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { minHeight: SHAPE.touchTarget },
});
