import { describe, expect, it } from 'vitest';

import { findDraftViolation, findItemViolation } from './limits.js';

describe('findItemViolation', () => {
    it.each([
        ['free', { kind: 'photo', bytes: 15_728_640 }, undefined],
        ['free', { kind: 'photo', bytes: 15_728_641 }, 'too-large'],
        ['free', { kind: 'voice', durationSec: 62 }, undefined],
        ['free', { kind: 'voice', durationSec: 62.1 }, 'too-long'],
        ['free', { kind: 'video' }, 'pro-required'],
        ['pro', { kind: 'video', bytes: 524_288_000, durationSec: 602 }, undefined],
        ['pro', { kind: 'video', bytes: 524_288_001 }, 'too-large'],
        ['pro', { kind: 'voice', durationSec: 603 }, 'too-long'],
    ])('on %s, %j gives %s', (tier, item, expectedCode) => {
        expect(findItemViolation(item, tier)?.code).toBe(expectedCode);
    });

    it('names the limit', () => {
        expect(findItemViolation({ kind: 'photo', bytes: 20_000_000 }, 'free').message).toContain('15 MB');
    });
});

describe('findDraftViolation', () => {
    it('names the item to remove', () => {
        expect(findDraftViolation([{ kind: 'note' }, { kind: 'video' }], 'free').message).toBe(
            'Remove item 2 to publish. Video needs Pro.',
        );
    });

    it('says how many items to remove', () => {
        expect(findDraftViolation(Array(23).fill({ kind: 'note' }), 'free').message).toContain(
            'up to 20 items. Remove 3',
        );
    });
});
