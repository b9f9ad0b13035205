export function encodeLatin1(text) {
    return Array.from(text, (character) => character.charCodeAt(0));
}

/** Returns `value` as four big-endian bytes. */
export function encodeUint32(value) {
    return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff];
}
