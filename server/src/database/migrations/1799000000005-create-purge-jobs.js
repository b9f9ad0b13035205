export class CreatePurgeJobs1799000000005 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE purge_jobs (
                "recordId" uuid PRIMARY KEY REFERENCES records ON DELETE CASCADE,
                "dueAt" timestamptz(3) NOT NULL,
                state text NOT NULL CHECK (state IN ('queued', 'done', 'failed')),
                attempts integer NOT NULL DEFAULT 0
            );
            CREATE INDEX purge_jobs_by_due_time ON purge_jobs ("dueAt");

            -- Uploads of removed, failed or retried draft items, whose objects are still to be purged.
            CREATE TABLE discarded_uploads (
                "uploadId" uuid PRIMARY KEY,
                -- Not a foreign key: this row must outlive the record's.
                "recordId" uuid NOT NULL,
                "dueAt" timestamptz(3) NOT NULL
            );
            CREATE INDEX discarded_uploads_by_due_time ON discarded_uploads ("dueAt");

            -- Items that may have all their bytes without being ingested yet.
            CREATE TABLE ingestion_jobs (
                "itemId" uuid PRIMARY KEY REFERENCES items ON DELETE CASCADE
            );
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE ingestion_jobs, discarded_uploads, purge_jobs');
    }
}
