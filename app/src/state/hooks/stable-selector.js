import { replaceEqualDeep } from '@tanstack/react-query';

/** Wraps `selector` so that equal parts of successive results keep their identity, and so cause no redraw. */
export function createStableSelector(selector) {
    let result;
    return (state) => {
        result = replaceEqualDeep(result, selector(state));
        return result;
    };
}
