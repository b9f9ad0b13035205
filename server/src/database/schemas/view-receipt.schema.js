import { EntitySchema } from 'typeorm';

export const ViewReceipt = new EntitySchema({
    name: 'ViewReceipt',
    tableName: 'view_receipts',
    columns: {
        id: { type: 'uuid', primary: true },
        recordId: { type: 'uuid' },
        openedAt: { type: 'timestamptz' },
        country: { type: 'text', nullable: true },
        userAgentFamily: { type: 'text' },
        passwordOk: { type: 'boolean' },
    },
});
