export function buildSvgUrl(svg) {
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
