// Predicates on the fake network's requests.

export function isUploadRequest({ method, url }) {
    return method === 'PATCH' && url.includes('/uploads/');
}

export function isPublishRequest({ url }) {
    return url.endsWith('/publish');
}

export function isCheckRequest({ url }) {
    return url.endsWith('/check');
}
