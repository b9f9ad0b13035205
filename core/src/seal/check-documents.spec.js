import { sealTestRecord } from '@waxmark/test/support/sealed-record.js';
import { describe, expect, it } from 'vitest';

import { checkDocuments, deriveSlug, hashText } from '../index.js';

const record = sealTestRecord({ title: 'Pallet 4471', items: [{ kind: 'photo', content: 'pallet' }] });
const sealedStatement = JSON.parse(record.seal.statement);

/** Checks the record with `changes` to its statement, under the link that the changed statement gives. */
function checkForgedStatement(changes, { signature = record.seal.signature, verifySignature } = {}) {
    const statement = JSON.stringify({ ...sealedStatement, ...changes });
    const seal = { ...record.seal, statement, signature };
    return checkDocuments({ ...record, slug: deriveSlug(statement), seal, verifySignature });
}

describe('checkDocuments', () => {
    it('gives the full hash of the statement', () => {
        expect(checkDocuments(record).sealed.statementHash).toBe(hashText(record.seal.statement));
    });

    it('rejects a malformed public key without throwing', () => {
        expect(checkForgedStatement({ publicKey: 'not hex' }).problems).toEqual([{ code: 'bad-signature' }]);
    });

    it('rejects a small-order key, under which one signature holds for every statement', () => {
        const identityPoint = '01'.padEnd(64, '0');

        const result = checkForgedStatement(
            { publicKey: identityPoint },
            { signature: identityPoint.padEnd(128, '0') },
        );

        expect(result.problems).toEqual([{ code: 'bad-signature' }]);
    });

    it('rejects a signed statement with fewer items than its manifest', () => {
        const result = checkForgedStatement({ items: [] }, { verifySignature: () => true });

        expect(result.problems).toEqual([{ code: 'seal-mismatch' }]);
    });

    it('takes a label from the manifest, which the fingerprint covers, and not from the statement', () => {
        const items = [{ ...sealedStatement.items[0], origin: 'live' }];

        const result = checkForgedStatement({ items }, { verifySignature: () => true });

        expect(result.sealed.items[0].origin).toBe('attached');
    });

    it('rejects a stored fingerprint that was cleared', () => {
        expect(checkDocuments({ ...record, storedSealHash: null }).problems).toEqual([{ code: 'seal-mismatch' }]);
    });
});
