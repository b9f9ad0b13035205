import { createElement } from 'react';
import { View } from 'react-native';

import { FakeSharedObject, useNativeObject } from './shared-object.js';

export function useVideoPlayer() {
    return useNativeObject('videoPlayer', () => new FakeSharedObject());
}

export function VideoView({ fullscreenOptions }) {
    return createElement(View, { testID: 'video-view', fullscreenOptions });
}
