import { SECOND_MS } from '@waxmark/core';
import axios from 'axios';

import { StorageFullError } from '../device/device-errors.js';
import { RequestError } from './request-error.js';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** A file upload has no overall timeout. It is aborted after this long without progress. */
const UPLOAD_STALL_TIMEOUT_MS = 60 * SECOND_MS;

/**
 * Returns a client for the API at `apiUrl`. It is bound to one `token` for its lifetime, so work that one account
 * started cannot continue under another. Aborting `signal` cancels all its calls. Failures reject with RequestError.
 */
export function createHttpClient({ apiUrl, device, token, signal, onUnauthorized }) {
    const authorizationHeaders = token ? { Authorization: `Bearer ${token}` } : {};
    const axiosInstance = axios.create({
        headers: authorizationHeaders,
        timeout: REQUEST_TIMEOUT_MS,
        // A captive portal answers 200 with HTML, which must fail the call.
        responseType: 'json',
        transitional: { silentJSONParsing: false },
    });

    function resolveUrl(address) {
        return address.startsWith('/') ? `${apiUrl}${address}` : address;
    }

    // The axios error is dropped, because it holds the URL, the token and the request body.
    function handleFailure({ method, route, response }) {
        const error = new RequestError(response);
        if (!signal?.aborted) {
            device.crashReports.reportFailedCall({ method, route, status: error.status, code: error.code });
            if (error.status === 401) {
                onUnauthorized?.();
            }
        }
        return error;
    }

    /** `route` is a pattern such as `/records/:id`. The URL is `address`, or else `route` with `id` filled in. */
    async function sendRequest(method, route, { id, address = route.replace(':id', id), ...options } = {}) {
        try {
            return await axiosInstance.request({ method, url: resolveUrl(address), signal, ...options });
        } catch (error) {
            throw handleFailure({ method, route, response: error.response });
        }
    }

    /** Sends a range of a local file as a PATCH. Aborting `abortController` cancels it. */
    async function sendFileRange(route, { address, headers, onProgress, abortController, ...range }) {
        if (signal.aborted) {
            throw new RequestError();
        }
        const abort = () => abortController.abort();
        let stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
        signal.addEventListener('abort', abort);
        let response;
        try {
            response = await device.uploader.sendChunk({
                ...range,
                url: resolveUrl(address),
                headers: { ...authorizationHeaders, ...headers },
                signal: abortController.signal,
                onProgress(sentBytes) {
                    clearTimeout(stallTimer);
                    stallTimer = setTimeout(abort, UPLOAD_STALL_TIMEOUT_MS);
                    onProgress(sentBytes);
                },
            });
        } catch (error) {
            throw error instanceof StorageFullError ? error : handleFailure({ method: 'PATCH', route });
        } finally {
            clearTimeout(stallTimer);
            signal.removeEventListener('abort', abort);
        }
        if (response.status !== 204) {
            throw handleFailure({ method: 'PATCH', route, response });
        }
        return response;
    }

    return { resolveUrl, authorizationHeaders, sendRequest, sendFileRange };
}
