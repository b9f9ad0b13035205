import { hkdfSync, sign } from 'node:crypto';

import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';

import { SETTINGS } from '../injection-tokens.js';
import { OperatorError } from '../operator-error.js';
import { exportPublicKey, readKeyFile } from './signing-key.js';

/** Holds the signing key, its hex `publicKey`, and `trustedKeys` (the current key first, then the retired ones). */
@Injectable()
@Dependencies(SETTINGS, DataSource)
export class KeyringService {
    #privateKey;

    constructor(settings, dataSource) {
        this.settings = settings;
        this.dataSource = dataSource;
    }

    async onModuleInit() {
        this.#privateKey = await readKeyFile(this.settings.sealKeyFile);
        this.publicKey = exportPublicKey(this.#privateKey);
        this.trustedKeys = [...new Set([this.publicKey, ...this.settings.retiredKeys])];

        const untrustedRows = await this.dataSource.query(
            'SELECT "publicKey" FROM signing_keys WHERE "publicKey" <> ALL($1)',
            [this.trustedKeys],
        );
        if (untrustedRows.length > 0) {
            throw new OperatorError(
                'Records in this database were signed with a key other than the one in SEAL_KEY_FILE. Restore that ' +
                    `file, or add to SEAL_RETIRED_KEYS: ${untrustedRows.map((row) => row.publicKey).join(',')}`,
            );
        }
    }

    /** Returns the hex signature of `statement`, and records the key's use in the transaction of `manager`. */
    async signStatement(manager, statement) {
        await manager.query('INSERT INTO signing_keys VALUES ($1) ON CONFLICT DO NOTHING', [this.publicKey]);
        return sign(null, Buffer.from(statement), this.#privateKey).toString('hex');
    }

    /** Returns a 32-byte secret for `purpose` that all servers share and that the database does not hold. */
    deriveSecret(purpose) {
        const keyMaterial = this.#privateKey.export({ type: 'pkcs8', format: 'der' });
        return Buffer.from(hkdfSync('sha256', keyMaterial, '', purpose, 32));
    }
}
