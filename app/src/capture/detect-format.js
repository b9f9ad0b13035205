const HEADER_BYTES = 32;

/** The first match wins. Signatures are tested against the file's first bytes, read as Latin-1. */
const FORMATS = [
    { name: 'jpeg', kind: 'photo', signature: /^\xff\xd8\xff/ },
    { name: 'png', kind: 'photo', signature: /^\x89PNG\r\n/, prefersPng: true },
    { name: 'gif', kind: 'photo', signature: /^GIF8[79]a/, prefersPng: true },
    // Lossless WebP, and extended WebP with the alpha flag (0x10). JPEG would turn transparent areas black.
    // eslint-disable-next-line no-control-regex
    { name: 'webp', kind: 'photo', signature: /^RIFF.{4}WEBPVP8(L|X.{4}[\x10-\x1f\x30-\x3f])/s, prefersPng: true },
    { name: 'webp', kind: 'photo', signature: /^RIFF.{4}WEBP/s },
    { name: 'tiff', kind: 'photo', signature: /^(II\*\0|MM\0\*)/ },
    { name: 'bmp', kind: 'photo', signature: /^BM.{4}\0{4}/s },
    { name: 'heif', kind: 'photo', signature: /^.{4}ftyp(hei[cxms]|hev[cxms]|mif[12]|msf1|avi[fs]|crx )/s },
    // A QuickTime file may start with any box.
    { name: 'quicktime', kind: 'video', signature: /^.{4}(ftypqt {2}|moov|mdat|wide|free|skip)/s },
    { name: 'mp4', kind: 'video', signature: /^.{4}ftyp/s },
    // eslint-disable-next-line no-control-regex
    { name: 'webm', kind: 'video', signature: /^\x1a\x45\xdf\xa3/ },
];

/** Returns `{ name, kind, prefersPng }` for the data that starts at `offset` in `file`, or undefined. */
export async function detectFormat(file, offset = 0) {
    const header = await file.readLatin1(offset, HEADER_BYTES);
    return FORMATS.find(({ signature }) => signature.test(header));
}
