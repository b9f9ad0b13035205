import axios from 'axios';

export function createBrowserUploader(files) {
    return {
        async sendChunk({ url, headers, fileName, offset, length, onProgress, signal }) {
            try {
                const response = await axios.patch(url, files.getBlob(fileName).slice(offset, offset + length), {
                    headers,
                    signal,
                    responseType: 'text',
                    validateStatus: null,
                    onUploadProgress: ({ loaded }) => onProgress?.(loaded),
                });
                return { status: response.status, headers: response.headers.toJSON(), body: response.data };
            } catch (error) {
                throw axios.isCancel(error) ? new DOMException('The upload was aborted.', 'AbortError') : error;
            }
        },
    };
}
