import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleQuestion } from '@fortawesome/free-solid-svg-icons/faCircleQuestion';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { formatShortFingerprint } from '@waxmark/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.jsx';
import { Spinner } from './Spinner.jsx';
import { Text } from './Text.jsx';
import { useColors } from './theme.js';
import { Touchable } from './Touchable.jsx';
import { useAnnouncement } from './use-announcement.js';
import { useClipboard } from './use-clipboard.js';

const BANNERS = {
    checking: { label: 'Checking…', background: 'checking' },
    sealed: { label: 'SEALED', background: 'sealed', icon: faCircleCheck },
    tampered: { label: 'TAMPERED', background: 'tampered', icon: faTriangleExclamation },
    unverifiable: { label: 'Not checked', background: 'checking', icon: faCircleQuestion },
};

/** `verdict` is a verdict or `checking`. Pressing the short fingerprint shows and copies the whole `sealHash`. */
export function VerdictBanner({ verdict, sealHash }) {
    const colors = useColors();
    const [isExpanded, setIsExpanded] = useState(false);
    const { isCopied, copyText } = useClipboard();
    const { label, background, icon } = BANNERS[verdict];
    useAnnouncement(label);

    function revealFingerprint() {
        setIsExpanded(true);
        copyText(sealHash);
    }

    return (
        <View style={[styles.banner, { backgroundColor: colors[background] }]}>
            <View style={styles.summary}>
                <View style={styles.verdict}>
                    {icon ? <Icon icon={icon} color="onBanner" /> : <Spinner color="onBanner" />}
                    <Text variant="bodyStrong" color="onBanner" role="status" style={styles.label}>
                        {label}
                    </Text>
                </View>
                {Boolean(sealHash) && (
                    <Touchable
                        aria-label={`Fingerprint ${formatShortFingerprint(sealHash)}`}
                        accessibilityHint="Shows and copies the whole fingerprint"
                        style={styles.fingerprintButton}
                        onPress={revealFingerprint}
                    >
                        <Text variant="mono" color="onBanner">
                            {formatShortFingerprint(sealHash)}
                        </Text>
                    </Touchable>
                )}
            </View>
            {isExpanded && (
                <View style={styles.fingerprint}>
                    <Text variant="overline" color="onBanner">
                        {isCopied ? 'Fingerprint copied' : 'Fingerprint'}
                    </Text>
                    <Text variant="mono" color="onBanner" selectable>
                        {sealHash}
                    </Text>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { paddingHorizontal: 14 },
    summary: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    verdict: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8 },
    label: { letterSpacing: 0.6 },
    fingerprintButton: { justifyContent: 'center' },
    fingerprint: { gap: 4, paddingBottom: 14 },
});
