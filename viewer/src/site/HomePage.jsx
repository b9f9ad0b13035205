import { faCamera, faLink, faStamp } from '@fortawesome/free-solid-svg-icons';
import { ORIGIN_LABELS } from '@waxmark/core';

import { Icon } from '../ui/Icon.jsx';
import { Mark } from '../ui/Mark.jsx';
import { PROOF_LIMITS_TITLE, ProofLimits } from '../ui/ProofLimits.jsx';
import { SitePage } from './SitePage.jsx';

const STEPS = [
    {
        icon: faCamera,
        title: 'Capture',
        text: `What you record in the app is labelled ${ORIGIN_LABELS.live}, with the server’s time. Anything else is labelled ${ORIGIN_LABELS.attached}.`,
    },
    {
        icon: faStamp,
        title: 'Seal',
        text: 'Publishing takes a fingerprint of every item, and makes the link from it. After that, nothing can be edited.',
    },
    {
        icon: faLink,
        title: 'Share',
        text: 'The link opens in a browser, with no app or account. Every file is checked again each time it is opened.',
    },
];

export function HomePage() {
    return (
        <SitePage>
            <div className="hero">
                <div>
                    <h1>Show it as it was.</h1>
                    <p className="secondary-text">
                        Waxmark seals photos, video, voice and notes into one link, for a move-out, a delivery or a
                        sale. If anything is changed afterwards, everyone who opens it can tell.
                    </p>
                    <a className="button button-primary" href="/verify">
                        Check a saved record
                    </a>
                </div>
                <Mark />
            </div>
            <ol className="steps">
                {STEPS.map(({ icon, title, text }) => (
                    <li key={title} className="card">
                        <span className="icon-disc">
                            <Icon icon={icon} />
                        </span>
                        <h2>{title}</h2>
                        <p className="secondary-text">{text}</p>
                    </li>
                ))}
            </ol>
            <section className="site-section">
                <h2>{PROOF_LIMITS_TITLE}</h2>
                <ProofLimits />
            </section>
        </SitePage>
    );
}
