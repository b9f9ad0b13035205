export class CreateLinkAccess1799000000004 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE view_receipts (
                id uuid PRIMARY KEY,
                "recordId" uuid NOT NULL REFERENCES records ON DELETE CASCADE,
                "openedAt" timestamptz(3) NOT NULL,
                country text CHECK (country ~ '^[A-Z]{2}$'),
                "userAgentFamily" text NOT NULL,
                "passwordOk" boolean NOT NULL
            );
            CREATE INDEX view_receipts_by_record ON view_receipts ("recordId", "openedAt" DESC, id DESC);
            CREATE INDEX view_receipts_by_outcome ON view_receipts ("recordId", "passwordOk", "openedAt" DESC, id DESC);

            -- Running totals, because count(*) takes time in proportion to a record's receipts.
            CREATE TABLE receipt_counts (
                "recordId" uuid PRIMARY KEY REFERENCES records ON DELETE CASCADE,
                "openCount" bigint NOT NULL,
                "wrongPasswordCount" bigint NOT NULL
            );
            CREATE FUNCTION add_receipt_counts() RETURNS trigger LANGUAGE plpgsql AS $$
            BEGIN
                INSERT INTO receipt_counts AS counts ("recordId", "openCount", "wrongPasswordCount")
                SELECT "recordId", count(*) FILTER (WHERE "passwordOk"), count(*) FILTER (WHERE NOT "passwordOk")
                FROM new_receipts GROUP BY "recordId"
                ON CONFLICT ("recordId") DO UPDATE SET
                    "openCount" = counts."openCount" + excluded."openCount",
                    "wrongPasswordCount" = counts."wrongPasswordCount" + excluded."wrongPasswordCount";
                RETURN NULL;
            END $$;
            CREATE TRIGGER count_new_receipts AFTER INSERT ON view_receipts
                REFERENCING NEW TABLE AS new_receipts FOR EACH STATEMENT EXECUTE FUNCTION add_receipt_counts();

            CREATE TABLE link_password_failures (
                "recordId" uuid NOT NULL REFERENCES records ON DELETE CASCADE,
                "networkHash" text NOT NULL,
                "failureCount" integer NOT NULL CHECK ("failureCount" > 0),
                "expiresAt" timestamptz(3) NOT NULL,
                PRIMARY KEY ("recordId", "networkHash")
            );
        `);
    }

    async down(queryRunner) {
        await queryRunner.query(`
            DROP TABLE link_password_failures, receipt_counts, view_receipts;
            DROP FUNCTION add_receipt_counts;
        `);
    }
}
