// Text for an item's `downgradeReason` and `failureReason` codes.
import { describeDurationLimit, describeSizeLimit, MAX_PHOTO_PIXELS, VIDEO_NEEDS_PRO_MESSAGE } from '../limits.js';

const LATE_REASONS = ['ticket-expired', 'hash-late'];

const FAILURE_MESSAGES = {
    'hash-mismatch': 'The file changed on its way to the server.',
    'empty-file': 'The file is empty.',
    'unsupported-type':
        'This kind of file can’t be sealed. Use a JPEG, PNG or WebP photo, or an MP4, MOV or WebM recording.',
    'wrong-kind': 'The file is not the kind of item that it was added as.',
    'damaged-file': 'The file is damaged and can’t be opened.',
    'too-many-pixels': `This photo is over the limit of ${MAX_PHOTO_PIXELS / 1_000_000} megapixels.`,
    'pro-required': VIDEO_NEEDS_PRO_MESSAGE,
    'storage-damaged': 'The server’s copy is damaged. Retry sends it again from this phone.',
};

export function describeDowngrade(downgradeReason) {
    const cause = LATE_REASONS.includes(downgradeReason)
        ? 'it did not reach the server within 10 minutes'
        : 'the server could not confirm when it was captured';
    return `Saved as Attached, with no time, because ${cause}.`;
}

export function describeFailure({ failureReason, kind }, tier) {
    if (failureReason === 'too-large') {
        return describeSizeLimit(tier);
    }
    if (failureReason === 'too-long') {
        return describeDurationLimit(kind, tier);
    }
    return FAILURE_MESSAGES[failureReason] ?? 'The server could not take this file.';
}
