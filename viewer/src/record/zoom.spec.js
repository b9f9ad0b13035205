import { expect, it } from 'vitest';

import { constrainView, FITTED_VIEW, MAX_SCALE, zoomView } from './zoom.js';

it('zooming keeps the detail under the pointer in place', () => {
    expect(zoomView(FITTED_VIEW, 3, { x: 100, y: -50 })).toEqual({ scale: 3, x: -200, y: 100 });
});

it('zooming stops at the fitted size and at the largest scale', () => {
    expect([0.1, 100].map((factor) => zoomView(FITTED_VIEW, factor).scale)).toEqual([1, MAX_SCALE]);
});

it('a photo cannot be dragged off the screen', () => {
    const view = constrainView(
        { scale: 2, x: -999, y: 999 },
        { width: 4000, height: 3000 },
        { width: 400, height: 800 },
    );

    expect(view).toEqual({ scale: 2, x: -200, y: 0 });
});
