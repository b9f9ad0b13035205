export class CreatePurgeJobs1799000000005 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE purge_jobs (
                "recordId" uuid PRIMARY KEY REFERENCES records ON DELETE CASCADE,
                "dueAt" timestamptz(3) NOT NULL,
                state text NOT NULL CHECK (state IN ('queued', 'done', 'failed')),
                attempts integer NOT NULL DEFAULT 0
            );
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE purge_jobs');
    }
}
