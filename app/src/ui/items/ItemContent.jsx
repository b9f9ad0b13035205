import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '../Card.jsx';
import { Text } from '../Text.jsx';
import { SHAPE } from '../theme.js';
import { MediaError } from './MediaError.jsx';
import { VideoPlayer } from './VideoPlayer.jsx';
import { VoicePlayer } from './VoicePlayer.jsx';
import { ZoomablePhoto } from './ZoomablePhoto.jsx';

const MEDIA_VIEWS = {
    photo: { Component: ZoomablePhoto, errorTitle: 'Can’t show this photo' },
    video: { Component: VideoPlayer, errorTitle: 'Can’t play this video' },
    voice: { Component: VoicePlayer, errorTitle: 'Can’t play this voice note' },
};

/** Fills its parent with the item's photo, player or text. */
export function ItemContent({ item }) {
    const [hasFailed, setHasFailed] = useState(false);
    if (item.kind === 'note') {
        return (
            <ScrollView contentContainerStyle={styles.note}>
                <Card>
                    <Text selectable>{item.text}</Text>
                </Card>
            </ScrollView>
        );
    }
    const { Component, errorTitle } = MEDIA_VIEWS[item.kind];
    if (!item.source) {
        return <MediaError title={errorTitle} message={item.statusMessage ?? 'Its file isn’t ready yet.'} />;
    }
    if (hasFailed) {
        return (
            <MediaError
                title={errorTitle}
                message="The connection dropped, or this phone doesn’t know the file’s format."
                onRetry={() => setHasFailed(false)}
            />
        );
    }
    return <Component item={item} onError={() => setHasFailed(true)} />;
}

const styles = StyleSheet.create({
    note: { padding: SHAPE.screenPadding, paddingTop: 4 },
});
