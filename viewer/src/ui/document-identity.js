import { buildMarkSvg, COLORS } from '@waxmark/core';

import { buildSvgUrl } from './svg-url.js';

export const NEUTRAL_TITLE = 'Shared record';

/** A transparent image. Without an icon, a browser would keep the previous one or request /favicon.ico. */
export const BLANK_ICON_URL = buildSvgUrl('<svg xmlns="http://www.w3.org/2000/svg"/>');

export const MARK_ICON_URL = buildSvgUrl(
    buildMarkSvg({ discColor: COLORS.light.brand, letterColor: COLORS.light.onBrand }),
);

/** Sets the tab's title and icon. They carry the Waxmark name and mark only if `hasBranding` is true. */
export function setDocumentIdentity({ title = NEUTRAL_TITLE, hasBranding }) {
    document.title = hasBranding ? `${title} · Waxmark` : title;
    document.querySelector('link[rel="icon"]').href = hasBranding ? MARK_ICON_URL : BLANK_ICON_URL;
}
