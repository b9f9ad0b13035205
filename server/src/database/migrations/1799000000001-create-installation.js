export class CreateInstallation1799000000001 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE installation (
                "isSingleton" boolean PRIMARY KEY DEFAULT true CHECK ("isSingleton"),
                role text NOT NULL CHECK (role IN ('development', 'production')),
                "storeMarker" text
            );

            CREATE TABLE signing_keys (
                "publicKey" text PRIMARY KEY
            );
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE signing_keys, installation');
    }
}
