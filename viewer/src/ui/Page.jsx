import { DISCLAIMER } from '@waxmark/core';

/**
 * The frame of every page. The live region around `banner` is always present, because screen readers announce only
 * changes inside a region that already exists. A new `contentKey` replaces the elements below the banner, so that they
 * do not shift.
 */
export function Page({ banner, navigation, footer, hasPrivacyLink = false, contentKey, children }) {
    return (
        <div className="page">
            <header>
                <div role="status" aria-label="Verdict">
                    {banner}
                </div>
                {navigation}
            </header>
            <main key={`main-${contentKey}`} className="container">
                {children}
            </main>
            <footer key={`footer-${contentKey}`} className="footer">
                <div className="container footer-content">
                    <p>
                        <span>{DISCLAIMER}</span>{' '}
                        {hasPrivacyLink && (
                            <a href="/privacy" target="_blank" rel="noreferrer">
                                Privacy
                            </a>
                        )}
                    </p>
                    {footer}
                </div>
            </footer>
        </div>
    );
}
