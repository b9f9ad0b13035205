import { EntitySchema } from 'typeorm';

export const CaptureTicket = new EntitySchema({
    name: 'CaptureTicket',
    tableName: 'capture_tickets',
    columns: {
        id: { type: 'uuid', primary: true },
        ownerId: { type: 'uuid' },
        kind: { type: 'text' },
        issuedAt: { type: 'timestamptz' },
        expiresAt: { type: 'timestamptz' },
        usedByItemId: { type: 'uuid', nullable: true },
    },
});
