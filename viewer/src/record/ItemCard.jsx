import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons';
import { describeProblem, KIND_NAMES } from '@waxmark/core';
import { useMemo } from 'preact/hooks';

import { Icon } from '../ui/Icon.jsx';
import { ItemDetails } from './ItemDetails.jsx';
import { ItemHeading } from './ItemHeading.jsx';
import { PhotoPreview } from './PhotoPreview.jsx';
import { VideoPlayer } from './VideoPlayer.jsx';
import { VoicePlayer } from './VoicePlayer.jsx';

const CONTENT_COMPONENTS = { photo: PhotoPreview, video: VideoPlayer, voice: VoicePlayer, note: NoteText };
const PROBLEM_TITLES = { 'item-missing': 'Removed after sealing', unreadable: 'Couldn’t be checked' };

export function ItemCard({ session, item, previewUrl, onEnlarge }) {
    // Memoized so that loading one preview renders one card, not all of them.
    return useMemo(() => {
        const Content = CONTENT_COMPONENTS[item.kind];
        const number = item.position + 1;
        return (
            <article
                id={`item-${number}`}
                className={item.problem ? 'card item item-withheld' : `card item item-${item.kind}`}
                aria-label={`Item ${number}`}
            >
                {item.problem ? (
                    <WithheldItem item={item} />
                ) : (
                    <>
                        <ItemHeading item={item} />
                        <Content session={session} item={item} previewUrl={previewUrl} onEnlarge={onEnlarge} />
                        <ItemDetails session={session} item={item} />
                    </>
                )}
            </article>
        );
    }, [session, item, previewUrl, onEnlarge]);
}

function NoteText({ item }) {
    return (
        <p className="note-text user-text" dir="auto" translate={false}>
            {item.text}
        </p>
    );
}

function WithheldItem({ item }) {
    return (
        <>
            <div className="item-label">
                <span className="item-number">{item.position + 1}</span>
                <strong>
                    <Icon icon={faTriangleExclamation} />
                    {PROBLEM_TITLES[item.problem] ?? 'Changed after sealing'}
                </strong>
            </div>
            <p>
                {describeProblem({ code: item.problem, position: item.position })} The{' '}
                {KIND_NAMES[item.kind].toLowerCase()} is not shown.
            </p>
        </>
    );
}
