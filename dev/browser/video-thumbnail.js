/** expo-video generates no thumbnails in a browser, so this draws the first frame on a canvas. */
export async function createBrowserVideoThumbnail(uri) {
    const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
    await new Promise((resolve, reject) => {
        video.requestVideoFrameCallback(resolve);
        video.addEventListener('error', reject);
    });
    const canvas = Object.assign(document.createElement('canvas'), {
        width: video.videoWidth,
        height: video.videoHeight,
    });
    canvas.getContext('2d').drawImage(video, 0, 0);
    return { uri: canvas.toDataURL('image/jpeg') };
}
