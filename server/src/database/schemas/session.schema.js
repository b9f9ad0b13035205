import { EntitySchema } from 'typeorm';

export const Session = new EntitySchema({
    name: 'Session',
    tableName: 'sessions',
    columns: {
        tokenHash: { type: 'text', primary: true },
        userId: { type: 'uuid' },
        expiresAt: { type: 'timestamptz' },
    },
});
