// The entry point of the page at /v/:slug.
import { buildLink, parseLink } from '@waxmark/core';

import { LinkSession } from './link/link-session.js';
import { UnavailableMessage, ViewerPage } from './link/ViewerPage.jsx';
import { mountPage } from './ui/mount-page.js';
import { Page } from './ui/Page.jsx';

function startViewer(slug) {
    // The address bar then shows exactly the link that is checked, without what a messenger appended.
    history.replaceState(null, '', buildLink(location.origin, slug));

    const session = new LinkSession({ origin: location.origin, slug });
    mountPage(<ViewerPage session={session} />);
    session.openLink();

    function renewIfStale() {
        if (!document.hidden && session.isStale()) {
            // After a failure the session is still stale, so the next event retries.
            session.renewLink().catch(() => {});
        }
    }
    // Not a timer: after its visit expired, an unattended tab would write receipts for opens that nobody made.
    for (const eventName of ['visibilitychange', 'pointerdown', 'keydown']) {
        document.addEventListener(eventName, renewIfStale);
    }
    // The back/forward cache restores the page with its old verdict, and returning to a link is an open like any other.
    window.addEventListener('pageshow', ({ persisted }) => {
        if (persisted && session.state.phase === 'checked') {
            session.openLink();
        }
    });
}

const link = parseLink(location.origin + decodeURIComponent(location.pathname));
if (link) {
    startViewer(link.slug);
} else {
    mountPage(
        <Page>
            <UnavailableMessage />
        </Page>,
    );
}
