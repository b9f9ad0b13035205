/** The geometry of the Waxmark mark. The app icon, the splash image and the favicon are all rendered from it. */
export const MARK = {
    viewBox: '0 0 100 100',
    discPath:
        'M55.2 6.8C60.1 7.5 62.9 3.4 70.2 6.5S75.9 14.8 79.6 18.1C83.2 21.5 87.9 19.9 91.9 26.6S91.7 36.8 92.7 41.6' +
        'C93.6 46.5 98.4 47.9 97.7 55.7S91.5 63.8 89.5 68.3C87.3 72.7 90.4 76.7 85.2 82.7S75.4 85.5 71.2 88' +
        'C66.8 90.3 66.9 95.3 59.3 97.1S49.7 93.7 44.8 93.2C39.9 92.5 37.1 96.6 29.8 93.5S24.1 85.2 20.4 81.9' +
        'C16.8 78.5 12.1 80.1 8.1 73.4S8.3 63.2 7.3 58.4C6.4 53.5 1.6 52.1 2.3 44.3S8.5 36.2 10.5 31.7' +
        'C12.7 27.3 9.6 23.3 14.8 17.3S24.6 14.5 28.8 12C33.2 9.7 33.1 4.7 40.7 2.9S50.3 6.3 55.2 6.8Z',
    ring: { cx: 50, cy: 50, r: 33, strokeWidth: 1.6, opacity: 0.55 },
    letterPath: 'M30 41 39 64 48.5 46 57 64 72 33',
    letterStrokeWidth: 6.5,
};

/** Returns the mark as a standalone SVG document. */
export function buildMarkSvg({ discColor, letterColor }) {
    const { ring } = MARK;
    return (
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${MARK.viewBox}">` +
        `<path d="${MARK.discPath}" fill="${discColor}"/>` +
        `<g fill="none" stroke="${letterColor}" stroke-linecap="round" stroke-linejoin="round">` +
        `<circle cx="${ring.cx}" cy="${ring.cy}" r="${ring.r}" stroke-width="${ring.strokeWidth}" opacity="${ring.opacity}"/>` +
        `<path d="${MARK.letterPath}" stroke-width="${MARK.letterStrokeWidth}"/>` +
        '</g></svg>'
    );
}
