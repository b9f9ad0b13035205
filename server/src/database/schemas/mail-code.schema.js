import { EntitySchema } from 'typeorm';

export const MailCode = new EntitySchema({
    name: 'MailCode',
    tableName: 'mail_codes',
    columns: {
        email: { type: 'text', primary: true },
        purpose: { type: 'text', primary: true },
        codeHash: { type: 'text' },
        attemptCount: { type: 'integer' },
        passwordHash: { type: 'text', nullable: true },
        displayName: { type: 'text', nullable: true },
        expiresAt: { type: 'timestamptz' },
    },
});
