import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCopy } from '@fortawesome/free-solid-svg-icons/faCopy';
import { COLORS } from '@waxmark/core';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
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

// The narrowest window, at normal text size, in which the slug fits beside the QR code.
const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** A published record's verdict and link, with its QR code, Copy and Share. */
export function LinkCard({ verdict, sealHash, url, title, expiresAt, hasPassword = false }) {
    const { device } = usePlatform();
    const { isCopied, copyText } = useClipboard();
    const [isEnlarged, setIsEnlarged] = useState(false);
    const { width, fontScale } = useWindowDimensions();
    const isStacked = isEnlarged || width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
    return (
        <Card isPadded={false}>
            <VerdictBanner verdict={verdict} sealHash={sealHash} />
            <View style={[styles.link, isStacked && styles.stackedLink]}>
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
                    <LinkText url={url} isCentered={isStacked} />
                    <Text variant="caption" color="secondaryText" isCentered={isStacked}>
                        {describeLinkExpiry({ expiresAt })}
                        {hasPassword && '\nPassword protected'}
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

/** Wraps between the server's address and the slug, so that the slug stays on one line where it fits. */
function LinkText({ url, isCentered }) {
    const slugIndex = url.lastIndexOf('/') + 1;
    return (
        <View accessible aria-label={url} style={[styles.linkText, isCentered && styles.centeredLinkText]}>
            <Text variant="mono" style={styles.linkPart}>
                {url.slice(0, slugIndex)}
            </Text>
            <Text variant="mono" style={styles.linkPart}>
                {url.slice(slugIndex)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    link: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 14 },
    stackedLink: { flexDirection: 'column', alignItems: 'stretch' },
    // Dark on white in both themes: many scanners cannot read an inverted code.
    qrCode: { alignSelf: 'center', padding: 8, borderRadius: 10, backgroundColor: COLORS.light.card },
    details: { flexShrink: 1, gap: 4 },
    linkText: { flexDirection: 'row', flexWrap: 'wrap' },
    centeredLinkText: { justifyContent: 'center' },
    linkPart: { maxWidth: '100%' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
    button: { flexGrow: 1, minWidth: '45%', minHeight: 48 },
});
