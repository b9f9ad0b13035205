// The HTML documents, rendered once by build.js.
import { createHash } from 'node:crypto';

import { renderToString } from 'preact-render-to-string';

import { RecordSkeleton } from './record/RecordSkeleton.jsx';
import { HomePage } from './site/HomePage.jsx';
import { PrivacyPage } from './site/PrivacyPage.jsx';
import { CheckingBanner } from './ui/Banner.jsx';
import { BLANK_ICON_URL, MARK_ICON_URL, NEUTRAL_TITLE } from './ui/document-identity.js';
import { Page } from './ui/Page.jsx';

const PRELOADED_FONT_PATTERN = /-latin-\d+-normal-\w+\.woff2$/;

/** Returns each page's HTML by name. `assetPaths` are the URL paths of the viewer's script, styles and fonts. */
export function renderDocuments({ assetPaths, verifierScript, verifierStyles }) {
    const assetLinks = <AssetLinks assetPaths={assetPaths} />;
    return {
        viewer: renderDocument({
            title: NEUTRAL_TITLE,
            description: 'Open this link to see the record and check that nothing in it has changed.',
            iconUrl: BLANK_ICON_URL,
            head: (
                <>
                    {assetLinks}
                    <script defer src={assetPaths.find((assetPath) => assetPath.endsWith('.js'))} />
                </>
            ),
            page: (
                <Page banner={<CheckingBanner progress={null} />}>
                    <RecordSkeleton />
                </Page>
            ),
            needsScript: true,
        }),
        verifier: renderDocument({
            title: 'Check a saved record',
            description: 'Check a record’s ZIP against its link, on your own device and with no connection.',
            iconUrl: BLANK_ICON_URL,
            head: <VerifierHead script={verifierScript} styles={verifierStyles} />,
            needsScript: true,
        }),
        home: renderDocument({
            title: 'Waxmark: show it as it was',
            description: 'Photos, video, voice and notes, sealed into one link that reveals any change.',
            iconUrl: MARK_ICON_URL,
            head: assetLinks,
            page: <HomePage />,
        }),
        privacy: renderDocument({
            title: 'Privacy · Waxmark',
            description: 'What Waxmark stores, who can see it, and for how long.',
            iconUrl: MARK_ICON_URL,
            head: assetLinks,
            page: <PrivacyPage />,
        }),
    };
}

function renderDocument({ title, description, iconUrl, head, page, needsScript = false }) {
    const html = renderToString(
        <html lang="en">
            <head>
                <meta charSet="utf-8" />
                <meta name="viewport" content="width=device-width, initial-scale=1" />
                <meta name="color-scheme" content="light dark" />
                <meta name="format-detection" content="telephone=no" />
                <title>{title}</title>
                <meta name="description" content={description} />
                <meta property="og:title" content={title} />
                <meta property="og:description" content={description} />
                <link rel="icon" href={iconUrl} />
                {head}
            </head>
            <body>
                {needsScript && (
                    <noscript>
                        <p className="script-notice">
                            This page needs JavaScript to check a record. Turn it on and reload.
                        </p>
                    </noscript>
                )}
                <div id="root">{page}</div>
            </body>
        </html>,
    );
    return `<!doctype html>${html}`;
}

function AssetLinks({ assetPaths }) {
    const fontPaths = assetPaths.filter((assetPath) => PRELOADED_FONT_PATTERN.test(assetPath));
    return (
        <>
            <link rel="stylesheet" href={assetPaths.find((assetPath) => assetPath.endsWith('.css'))} />
            {fontPaths.map((fontPath) => (
                <link
                    key={fontPath}
                    rel="preload"
                    as="font"
                    type="font/woff2"
                    crossOrigin="anonymous"
                    href={fontPath}
                />
            ))}
        </>
    );
}

/** The server replaces `{{trustedKeys}}` with its public keys, separated by commas. */
function VerifierHead({ script, styles }) {
    const policy = [
        "default-src 'none'",
        `script-src ${formatHashSource(script)}`,
        `style-src ${formatHashSource(styles)}`,
        'font-src data:',
        'img-src blob: data:',
        'media-src blob:',
        "base-uri 'none'",
        "form-action 'none'",
    ];
    return (
        <>
            <meta httpEquiv="Content-Security-Policy" content={policy.join('; ')} />
            <meta name="trusted-keys" content="{{trustedKeys}}" />
            <style dangerouslySetInnerHTML={{ __html: styles }} />
            <script type="module" dangerouslySetInnerHTML={{ __html: script }} />
        </>
    );
}

function formatHashSource(text) {
    return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}
