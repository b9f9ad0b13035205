export class CreateLinkAccess1799000000004 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE view_receipts (
                id uuid PRIMARY KEY,
                "recordId" uuid NOT NULL REFERENCES records ON DELETE CASCADE,
                "openedAt" timestamptz(3) NOT NULL,
                country text,
                "userAgentFamily" text NOT NULL,
                "passwordOk" boolean NOT NULL
            );
            CREATE INDEX view_receipts_by_record ON view_receipts ("recordId", "openedAt" DESC, id DESC);
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE view_receipts');
    }
}
