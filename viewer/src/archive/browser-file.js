/** Returns a File in the form that checkZip and hashFile take. */
export function wrapBrowserFile(file) {
    return {
        size: file.size,
        readRange: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
}
