import { EntitySchema } from 'typeorm';

export const Purchase = new EntitySchema({
    name: 'Purchase',
    tableName: 'purchases',
    columns: {
        id: { type: 'text', primary: true },
        userId: { type: 'uuid' },
        proof: { type: 'text' },
    },
});
