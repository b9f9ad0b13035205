import { EntitySchema } from 'typeorm';

export const Record = new EntitySchema({
    name: 'Record',
    tableName: 'records',
    columns: {
        id: { type: 'uuid', primary: true },
        ownerId: { type: 'uuid', nullable: true },
        title: { type: 'text' },
        searchText: { type: 'text' },
        status: { type: 'text' },
        slug: { type: 'text', nullable: true },
        passwordHash: { type: 'text', nullable: true },
        permanent: { type: 'boolean' },
        expiresAt: { type: 'timestamptz', nullable: true },
        remindedExpiresAt: { type: 'timestamptz', nullable: true },
        sealHash: { type: 'text', nullable: true },
        sealedAt: { type: 'timestamptz', nullable: true },
        manifest: { type: 'text', nullable: true, select: false },
        statement: { type: 'text', nullable: true, select: false },
        signature: { type: 'text', nullable: true, select: false },
        branding: { type: 'boolean' },
        itemCount: { type: 'integer' },
        createdAt: { type: 'timestamptz' },
        deletedAt: { type: 'timestamptz', nullable: true },
    },
});
