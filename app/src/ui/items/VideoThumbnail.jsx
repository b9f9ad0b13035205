import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { usePlatform } from '../../state/index.js';
import { ItemThumbnail } from './ItemThumbnail.jsx';

/** The first frame of the local video at `uri`. It shows the video icon until then, and if decoding fails. */
export function VideoThumbnail({ uri, size }) {
    const { device } = usePlatform();
    const isFocused = useIsFocused();
    const { data: source } = useQuery({
        queryKey: ['video-thumbnail', uri],
        queryFn: () => device.createVideoThumbnail(uri),
        // The Editor stays mounted beneath the camera, where a player would compete with a recording for codecs.
        enabled: isFocused,
        staleTime: Infinity,
    });
    return <ItemThumbnail kind="video" source={source} size={size} />;
}
