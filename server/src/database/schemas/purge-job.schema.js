import { EntitySchema } from 'typeorm';

export const PurgeJob = new EntitySchema({
    name: 'PurgeJob',
    tableName: 'purge_jobs',
    columns: {
        recordId: { type: 'uuid', primary: true },
        dueAt: { type: 'timestamptz' },
        state: { type: 'text' },
        attempts: { type: 'integer' },
    },
});
