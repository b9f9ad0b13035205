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
                "remindedAt" timestamptz(3),
                "createdAt" timestamptz(3) NOT NULL
            );
            CREATE INDEX pro_users_by_expiry ON users ("proExpiresAt") WHERE tier = 'pro';

            CREATE TABLE sessions (
                "tokenHash" text PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                "expiresAt" timestamptz(3) NOT NULL
            );
            CREATE INDEX sessions_by_user ON sessions ("userId");
            CREATE INDEX sessions_by_expiry ON sessions ("expiresAt");

            -- An unverified sign-up exists only here. It becomes a user when its code is confirmed.
            CREATE TABLE mail_codes (
                email text NOT NULL,
                purpose text NOT NULL CHECK (purpose IN ('sign-up', 'reset')),
                "codeHash" text NOT NULL,
                "attemptCount" integer NOT NULL,
                "passwordHash" text,
                "displayName" text,
                "expiresAt" timestamptz(3) NOT NULL,
                PRIMARY KEY (email, purpose)
            );

            CREATE TABLE purchases (
                id text PRIMARY KEY,
                "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                proof text NOT NULL
            );
            CREATE INDEX purchases_by_user ON purchases ("userId");

            CREATE TABLE rate_limits (
                "subjectHash" text NOT NULL,
                name text NOT NULL,
                "scopeHash" text NOT NULL,
                "useCount" integer NOT NULL,
                "expiresAt" timestamptz(3) NOT NULL,
                PRIMARY KEY ("subjectHash", name, "scopeHash")
            );
            CREATE INDEX rate_limits_by_expiry ON rate_limits ("expiresAt");
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE rate_limits, purchases, mail_codes, sessions, users');
    }
}
