import { EntitySchema } from 'typeorm';

export const DiscardedUpload = new EntitySchema({
    name: 'DiscardedUpload',
    tableName: 'discarded_uploads',
    columns: {
        uploadId: { type: 'uuid', primary: true },
        recordId: { type: 'uuid' },
        dueAt: { type: 'timestamptz' },
    },
});
