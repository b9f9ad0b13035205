import { describeProblem, formatCount } from '@waxmark/core';
import { DataSource, In } from 'typeorm';

import { Record } from '../database/schemas/record.schema.js';
import { OperatorError } from '../operator-error.js';
import { RecordCheckService } from '../services/record-check.service.js';
import { StoreAuditService } from '../services/store-audit.service.js';
import { StoreHealthService } from '../services/store-health.service.js';

/**
 * Prints each damaged record and unknown object, and returns true if there is none. It names records by id, because a
 * link gives access to its record.
 */
export async function checkInstallation(app) {
    if (!(await app.get(StoreHealthService).isHealthy())) {
        throw new OperatorError(
            'The store is unreachable or lacks this database’s marker, so nothing was checked. ' +
                'Check MEDIA_DIR, or the S3_ settings.',
        );
    }
    const records = await app.get(DataSource).manager.find(Record, {
        select: { id: true },
        where: { status: In(['published', 'expired']) },
        order: { createdAt: 'ASC' },
    });

    let damagedCount = 0;
    for (const { id } of records) {
        // The result is null for a record that has been deleted since it was listed.
        const result = await app.get(RecordCheckService).checkStoredRecord(id);
        if (result && result.verdict !== 'sealed') {
            damagedCount += 1;
            console.log(`Record ${id} is ${result.verdict}: ${result.problems.map(describeProblem).join(' ')}`);
        }
    }

    const unknownKeys = await app.get(StoreAuditService).findUnknownObjects();
    for (const key of unknownKeys) {
        console.log(`No row knows the object ${key}`);
    }

    const findings = `${damagedCount} damaged, ${formatCount(unknownKeys.length, 'unknown object')}`;
    console.log(`Checked ${formatCount(records.length, 'record')}: ${findings}.`);
    return damagedCount === 0 && unknownKeys.length === 0;
}
