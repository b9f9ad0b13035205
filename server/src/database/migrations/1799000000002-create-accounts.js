export class CreateAccounts1799000000002 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE users (
                id uuid PRIMARY KEY,
                "authUid" text NOT NULL UNIQUE,
                "displayName" text NOT NULL,
                email text NOT NULL UNIQUE,
                "passwordHash" text,
                tier text NOT NULL CHECK (tier IN ('free', 'pro')),
                "proExpiresAt" timestamptz(3),
                "createdAt" timestamptz(3) NOT NULL
            );

            CREATE TABLE sessions (
                "tokenHash" text PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                "expiresAt" timestamptz(3) NOT NULL
            );
            CREATE INDEX sessions_by_user ON sessions ("userId");
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE sessions, users');
    }
}
