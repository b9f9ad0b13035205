import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, View } from 'react-native';

import { Mark } from '../../ui/Mark.jsx';
import { createThemedStyles } from '../../ui/theme.js';

const DELAY_MS = 200;
const PRESS_DURATION_MS = 300;
const RELEASE_DURATION_MS = 550;

// Keyframes of the animated value.
const RAISED = 0;
const PRESSED = 1;
const AT_REST = 2;

/** Presses the mark onto the page once, with a haptic on contact. With reduced motion, only the haptic remains. */
export function SealStamp({ size }) {
    const styles = useStyles();
    const [keyframe] = useState(() => new Animated.Value(RAISED));

    useEffect(() => {
        playStampAnimation(keyframe);
        return () => keyframe.stopAnimation();
    }, [keyframe]);

    const interpolate = (outputRange) => keyframe.interpolate({ inputRange: [RAISED, PRESSED, AT_REST], outputRange });
    const rippleStyle = { opacity: interpolate([0, 0.3, 0]), transform: [{ scale: interpolate([0, 0.8, 1.9]) }] };
    const markStyle = {
        opacity: interpolate([0, 1, 1]),
        transform: [{ scale: interpolate([1.9, 0.92, 1]) }, { rotate: interpolate(['-16deg', '0deg', '0deg']) }],
    };
    return (
        <View>
            <Animated.View style={[styles.ripple, rippleStyle]} />
            <Animated.View testID="seal-stamp" style={markStyle}>
                <Mark size={size} />
            </Animated.View>
        </View>
    );
}

async function playStampAnimation(keyframe) {
    if (await AccessibilityInfo.isReduceMotionEnabled()) {
        keyframe.setValue(AT_REST);
        notificationAsync(NotificationFeedbackType.Success);
        return;
    }
    const animateTo = (toValue, config) => Animated.timing(keyframe, { toValue, useNativeDriver: true, ...config });
    const press = animateTo(PRESSED, { delay: DELAY_MS, duration: PRESS_DURATION_MS, easing: Easing.cubic });
    const release = animateTo(AT_REST, { duration: RELEASE_DURATION_MS, easing: Easing.out(Easing.cubic) });
    press.start(({ finished }) => {
        if (finished) {
            notificationAsync(NotificationFeedbackType.Success);
            release.start();
        }
    });
}

const useStyles = createThemedStyles((colors) => ({
    ripple: { position: 'absolute', inset: 0, borderRadius: 999, backgroundColor: colors.brand },
}));
