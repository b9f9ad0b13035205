import path from 'node:path';

import { DAY_MS, formatUtcDateTime } from '@waxmark/core';
import { DataSource } from 'typeorm';

import { createKeyFile } from '../cryptography/signing-key.js';
import { User } from '../database/schemas/user.schema.js';
import { CLOCK } from '../injection-tokens.js';
import { JobRunnerService } from '../jobs/job-runner.service.js';
import { OperatorError } from '../operator-error.js';
import { DeletionService } from '../services/deletion.service.js';
import { PURGE_JOB } from '../services/purge.service.js';
import { TiersService } from '../services/tiers.service.js';

export async function createSigningKey(file) {
    let publicKey;
    try {
        publicKey = await createKeyFile(file);
    } catch (error) {
        throw new OperatorError(
            error.code === 'EEXIST'
                ? `${file} already exists, and was left unchanged.`
                : `The key can't be written: ${error.message}`,
        );
    }
    console.log(`Wrote a new signing key. Back it up, and set SEAL_KEY_FILE=${path.resolve(file)}`);
    console.log(`Public key: ${publicKey}`);
}

export async function grantPro(app, email, dayCount) {
    const { id } = await requireUser(app, email);
    const expiresAt = dayCount ? new Date(app.get(CLOCK).now().getTime() + dayCount * DAY_MS) : null;
    const { proExpiresAt } = await app.get(TiersService).grantPro(id, expiresAt);
    console.log(`${email} is Pro ${proExpiresAt ? `until ${formatUtcDateTime(proExpiresAt)}` : 'with no end date'}.`);
}

export async function revokePro(app, email) {
    const { id } = await requireUser(app, email);
    await app.get(TiersService).revokePro(id);
    console.log(`${email} is Free.`);
}

export async function takeDownLink(app, recordReference) {
    const deletion = app.get(DeletionService);
    const deletedCount = await app
        .get(DataSource)
        .transaction((manager) => deletion.deleteRecords(manager, recordReference));
    if (deletedCount === 0) {
        throw new OperatorError('No record has this link or id. It may be deleted already.');
    }
    await app.get(JobRunnerService).runJob(PURGE_JOB);
    console.log('The link is closed, and its record is deleted.');
}

async function requireUser(app, email) {
    const user = await app.get(DataSource).manager.findOneBy(User, { email });
    if (!user) {
        throw new OperatorError(`No account has the address ${email}.`);
    }
    return user;
}
