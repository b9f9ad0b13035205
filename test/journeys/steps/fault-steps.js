/** Holds back the page's requests to `urlPattern`, and returns the function that releases them. */
export async function holdRequests(page, urlPattern) {
    let releaseRequests;
    const released = new Promise((resolve) => {
        releaseRequests = resolve;
    });
    await page.route(urlPattern, (route) => released.then(() => route.continue()));
    return releaseRequests;
}

/** Fails the page's requests to `urlPattern`, and returns the function that lets them through again. */
export async function failRequests(page, urlPattern) {
    await page.route(urlPattern, (route) => route.abort());
    return () => page.unroute(urlPattern);
}

/** Flips one bit of the next file that the page uploads, as a faulty network would. */
export function corruptNextUpload(page) {
    // Patched in the page, because Playwright's routes cannot read or replace a Blob body.
    return page.evaluate(() => {
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = async function sendCorrupted(body) {
            if (!(body instanceof Blob)) {
                return send.call(this, body);
            }
            XMLHttpRequest.prototype.send = send;
            const bytes = new Uint8Array(await body.arrayBuffer());
            bytes[bytes.length - 1] ^= 1;
            return send.call(this, bytes);
        };
    });
}

/** Returns the function that lifts the limit. */
export async function limitUploadSpeed(page, bytesPerSecond) {
    const session = await page.context().newCDPSession(page);
    const setThroughput = (uploadThroughput) =>
        session.send('Network.emulateNetworkConditions', {
            offline: false,
            latency: 0,
            downloadThroughput: -1,
            uploadThroughput,
        });
    await session.send('Network.enable');
    await setThroughput(bytesPerSecond);
    return () => setThroughput(-1);
}

/** Refuses the camera and the microphone, which Chromium's test flags always grant. */
export async function denyMediaAccess(page) {
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    });
}
