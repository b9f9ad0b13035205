import { formatCount } from '@waxmark/core';

import { Spinner } from './Spinner.jsx';

/** `variant` is `checking`, `sealed` or `tampered`. */
export function Banner({ variant, symbol, title, children }) {
    return (
        <div className={`banner banner-${variant}`}>
            <div className="container banner-content">
                {symbol}
                <div className="banner-text">
                    <strong className="banner-title">{title}</strong>
                    {children}
                </div>
            </div>
        </div>
    );
}

/** `progress` is `{ checkedItems, totalItems, checkedBytes, totalBytes }`, or null before the first report. */
export function CheckingBanner({ progress }) {
    return (
        <Banner variant="checking" symbol={<Spinner />} title="Checking…">
            <div aria-live="off">
                <p>
                    {progress
                        ? `${progress.checkedItems} of ${formatCount(progress.totalItems, 'item')}`
                        : 'Comparing with the seal'}
                </p>
                <progress
                    aria-label="Check progress"
                    value={progress?.checkedBytes ?? 0}
                    max={progress?.totalBytes || 1}
                />
            </div>
        </Banner>
    );
}
