import { hash } from 'node:crypto';

/** Returns random choices that depend only on `seed`. */
export function createSeededRandom(seed) {
    let drawCount = 0;

    function drawFraction() {
        drawCount += 1;
        return Number.parseInt(hash('sha256', `${seed}/${drawCount}`).slice(0, 8), 16) / 2 ** 32;
    }

    const drawInteger = (exclusiveMax) => Math.floor(drawFraction() * exclusiveMax);
    return {
        drawFraction,
        drawInteger,
        drawChance: (probability) => drawFraction() < probability,
        drawElement: (elements) => elements[drawInteger(elements.length)],
    };
}
