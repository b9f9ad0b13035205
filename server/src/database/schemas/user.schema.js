import { EntitySchema } from 'typeorm';

export const User = new EntitySchema({
    name: 'User',
    tableName: 'users',
    columns: {
        id: { type: 'uuid', primary: true },
        authUid: { type: 'text' },
        displayName: { type: 'text' },
        email: { type: 'text' },
        passwordHash: { type: 'text', nullable: true },
        tier: { type: 'text' },
        proExpiresAt: { type: 'timestamptz', nullable: true },
        remindedAt: { type: 'timestamptz', nullable: true },
        createdAt: { type: 'timestamptz' },
    },
});
