import { faEyeSlash } from '@fortawesome/free-solid-svg-icons';
import { describeItemCounts, formatCount, formatUtcDate } from '@waxmark/core';
import { useState } from 'preact/hooks';

import { Message } from '../ui/Message.jsx';
import { ProofLimitsButton } from '../ui/ProofLimits.jsx';
import { ItemCard } from './ItemCard.jsx';
import { PhotoViewer } from './PhotoViewer.jsx';
import { TamperedReminder } from './TamperedReminder.jsx';
import { useSessionState } from './use-session-state.js';

/** The title and items of the record in `session`. `notice` precedes the items, and `children` are the panels beside them. */
export function RecordView({ session, notice, children }) {
    const { result, previewUrls } = useSessionState(session);
    const [enlargedPosition, setEnlargedPosition] = useState(null);
    const photos = result.items.filter((item) => item.kind === 'photo' && !item.problem);
    const enlargedPhoto = photos.find((photo) => photo.position === enlargedPosition);

    return (
        <div className="record">
            {result.verdict === 'tampered' && <TamperedReminder />}
            <div className="record-contents">
                <h1 className="user-text" dir="auto" translate={false}>
                    {result.sealed.title}
                </h1>
                <p className="secondary-text">{describeContents(result)}</p>
                <a className="text-button panels-link screen-only" href="#seal">
                    Fingerprint and proof ↓
                </a>
                <div className="item-list">
                    {notice}
                    {result.items.map((item) => (
                        <ItemCard
                            key={item.position}
                            session={session}
                            item={item}
                            previewUrl={previewUrls[item.position]}
                            onEnlarge={setEnlargedPosition}
                        />
                    ))}
                </div>
            </div>
            <section id="seal" className="record-panels" aria-label="Fingerprint and proof">
                {children}
                <ProofLimitsButton />
            </section>
            {enlargedPhoto && (
                <PhotoViewer session={session} photos={photos} photo={enlargedPhoto} onSelect={setEnlargedPosition} />
            )}
        </div>
    );
}

/** Replaces RecordView when the sealed documents fail their check or their key is not trusted. */
export function WithheldRecord({ advice, children }) {
    return (
        <Message
            icon={faEyeSlash}
            title="This record can’t be shown"
            text={`Its seal doesn’t hold, so its title and items can’t be trusted. ${advice}`}
        >
            {children}
        </Message>
    );
}

/** A withheld item has no label, so a tampered record's items are not counted by label. */
function describeContents({ verdict, sealed, items }) {
    return verdict === 'sealed'
        ? describeItemCounts(items)
        : `${formatCount(items.length, 'item')} · published ${formatUtcDate(sealed.sealedAt)}`;
}
