import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { COLORS } from '@waxmark/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { usePlatform } from '../state/index.js';
import { Button } from './Button.jsx';
import { Card } from './Card.jsx';
import { describeLinkExpiry } from './format-dates.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';
import { useClipboard } from './use-clipboard.js';
import { VerdictBanner } from './VerdictBanner.jsx';

const QR_CODE_SIZES = { normal: 88, enlarged: 228 };

/** A published record's verdict and link, with its QR code, Copy and Share. */
export function LinkCard({ verdict, sealHash, url, title, expiresAt, hasPassword = false }) {
    const { device } = usePlatform();
    const { isCopied, copyText } = useClipboard();
    const [isEnlarged, setIsEnlarged] = useState(false);
    return (
        <Card isPadded={false}>
            <VerdictBanner verdict={verdict} sealHash={sealHash} />
            <View style={[styles.link, isEnlarged && styles.enlargedLink]}>
                <Touchable
                    aria-label={isEnlarged ? 'Shrink the QR code' : 'Enlarge the QR code'}
                    style={styles.qrCode}
                    onPress={() => setIsEnlarged(!isEnlarged)}
                >
                    <QRCode
                        value={url}
                        size={isEnlarged ? QR_CODE_SIZES.enlarged : QR_CODE_SIZES.normal}
                        color={COLORS.light.text}
                    />
                </Touchable>
                <View style={styles.details}>
                    <Text variant="mono" selectable isCentered={isEnlarged}>
                        {url}
                    </Text>
                    <Text variant="caption" color="secondaryText" isCentered={isEnlarged}>
                        {describeLinkExpiry({ expiresAt })}
                        {hasPassword && ' · Password'}
                    </Text>
                </View>
            </View>
            <View style={styles.buttons}>
                <Button
                    label={isCopied ? 'Copied' : 'Copy'}
                    icon={isCopied ? faCheck : faCopy}
                    variant="secondary"
                    style={styles.button}
                    onPress={() => copyText(url)}
                />
                <Button
                    label="Share"
                    icon={faArrowUpFromBracket}
                    style={styles.button}
                    onPress={() => device.sharing.shareLink({ url, title })}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
    enlargedLink: { flexDirection: 'column', alignItems: 'stretch' },
    // Dark on white in both themes: many scanners cannot read an inverted code.
    qrCode: { alignSelf: 'center', padding: 8, borderRadius: 10, backgroundColor: COLORS.light.card },
    details: { flexShrink: 1, gap: 4 },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
    button: { flexGrow: 1, minWidth: '45%', minHeight: 48 },
});
