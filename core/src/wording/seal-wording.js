// Text about seals and labels, shared by the app, the viewer, the verifiers and the exports.
import { formatCount } from '../format.js';

export const DISCLAIMER = 'This record is tamper-evident. It is not a legal certification and guarantees no outcome.';

export const BRANDING_TEXT = 'Sealed with Waxmark';

export const ORIGIN_LABELS = { live: 'CAPTURED LIVE', attached: 'Attached' };

export const KIND_NAMES = { photo: 'Photo', video: 'Video', voice: 'Voice note', note: 'Note' };

export const SEAL_PROVES = [
    'The title, the items, their order, their labels and their times are exactly as they were when the record was sealed.',
    'The link is made from the contents, so nobody can change the record and keep the same link, not even the people who run this service.',
    'For an item marked CAPTURED LIVE, the server gave out the time shown and received the file’s fingerprint soon after. The phone’s own clock is never used.',
];

export const SEAL_DOES_NOT_PROVE = [
    'Who made the record, where it was made, or that the scene was not staged. Its creator chose what to include.',
    'When an item marked Attached was made. An attached photo or video is a copy with its location removed.',
    'That a live item could not be older: someone who bypasses the app could send an existing file. Times are only as good as the server’s clock.',
    'That a web page is honest: a dishonest operator’s page can lie. The originals and proof can be checked with standard tools instead.',
];

const RECORD_PROBLEMS = {
    'link-mismatch': 'This is not the record that the link was made for.',
    'unknown-format': 'The record was sealed in a newer format than this check knows.',
    'bad-signature': 'The seal’s signature is not valid.',
    'seal-mismatch': 'The list of contents does not match the fingerprint.',
    'unknown-key': 'The seal was signed with a key that the service has not published.',
    'title-changed': 'The title was changed after sealing.',
    'item-added': 'Something was added after sealing.',
};

const ITEM_PROBLEMS = {
    'item-missing': 'was removed after sealing.',
    'item-changed': 'is not what was sealed.',
    'label-changed': 'had its label or time changed after sealing.',
    'preview-changed': 'had its preview picture changed after sealing.',
    unreadable: 'could not be read just now.',
};

/** Returns one sentence for a `{ code, position }` problem. Items are numbered from 1. */
export function describeProblem({ code, position }) {
    if (code in ITEM_PROBLEMS) {
        return `Item ${position + 1} ${ITEM_PROBLEMS[code]}`;
    }
    return RECORD_PROBLEMS[code] ?? 'The record does not match its seal.';
}

/** Example: `4 items · 2 captured live · 2 attached`. */
export function describeItemCounts(items) {
    const liveCount = items.filter((item) => item.origin === 'live').length;
    return `${formatCount(items.length, 'item')} · ${liveCount} captured live · ${items.length - liveCount} attached`;
}

/** Returns the text that an attached item of `kind` shows instead of a time, without a full stop. */
export function describeAttachedTime(kind) {
    return `No claim about when it was ${kind === 'note' ? 'written' : 'made'}`;
}
