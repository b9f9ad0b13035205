import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect, Svg } from 'react-native-svg';

import { Mark } from '../../ui/Mark.jsx';
import { useColors } from '../../ui/theme.js';

/** A page with a photo, a waveform and two lines of text, under the wax seal. */
export function SealedPageIllustration() {
    const colors = useColors();
    const page = { x: 38, y: 10, width: 124, height: 156, rx: 12, stroke: colors.line, strokeWidth: 1.5 };
    return (
        <View aria-hidden>
            <Svg width={200} height={180} viewBox="0 0 200 180">
                <Rect {...page} fill={colors.brandTint} transform="rotate(7 100 90)" />
                <G transform="rotate(-4 100 90)" strokeLinecap="round" strokeLinejoin="round">
                    <Rect {...page} fill={colors.card} />
                    <Rect x={50} y={22} width={100} height={66} rx={7} fill={colors.brandTint} />
                    <Circle cx={129} cy={40} r={7} fill={colors.brand} opacity={0.35} />
                    <Path d="M61 77 83 50 101 70 112 60 130 77" fill="none" stroke={colors.brand} strokeWidth={3} />
                    <Path
                        d="M52 106v4M60 102v12M68 99v18M76 104v8M84 100v16M92 105v6M100 102v12M108 106v4"
                        stroke={colors.brand}
                        strokeWidth={3}
                    />
                    <Path d="M53 133h58M53 147h38" stroke={colors.line} strokeWidth={6} />
                </G>
            </Svg>
            <View style={styles.seal}>
                <Mark size={64} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    seal: { position: 'absolute', right: 12, bottom: 0, transform: [{ rotate: '-8deg' }] },
});
