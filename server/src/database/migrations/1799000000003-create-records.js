export class CreateRecords1799000000003 {
    async up(queryRunner) {
        await queryRunner.query(`
            CREATE TABLE records (
                id uuid PRIMARY KEY,
                "ownerId" uuid REFERENCES users ON DELETE SET NULL,
                title text NOT NULL CHECK (char_length(title) <= 80),
                "searchText" text NOT NULL DEFAULT '',
                status text NOT NULL CHECK (status IN ('draft', 'published', 'expired', 'deleted')),
                slug text UNIQUE CHECK (slug ~ '^[0-9A-Za-z]{22}$'),
                "passwordHash" text,
                permanent boolean NOT NULL DEFAULT false,
                "expiresAt" timestamptz(3),
                "remindedExpiresAt" timestamptz(3),
                "sealHash" text,
                "sealedAt" timestamptz(3),
                manifest text,
                statement text,
                signature text,
                branding boolean NOT NULL DEFAULT true,
                "itemCount" integer NOT NULL DEFAULT 0 CHECK ("itemCount" >= 0),
                "createdAt" timestamptz(3) NOT NULL,
                "deletedAt" timestamptz(3),
                CONSTRAINT only_deleted_record_has_no_owner CHECK ("ownerId" IS NOT NULL OR status = 'deleted'),
                CONSTRAINT deleted_record_has_time CHECK ((status = 'deleted') = ("deletedAt" IS NOT NULL)),
                CONSTRAINT only_published_record_has_slug CHECK (status = 'deleted' OR (status = 'draft') = (slug IS NULL))
            );
            CREATE INDEX records_by_owner ON records ("ownerId", "createdAt" DESC, id DESC);
            CREATE INDEX drafts_by_owner ON records ("ownerId") WHERE status = 'draft';
            CREATE INDEX records_by_expiry ON records ("expiresAt") WHERE status = 'published';

            CREATE TABLE capture_tickets (
                id uuid PRIMARY KEY,
                "ownerId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
                kind text NOT NULL CHECK (kind IN ('photo', 'video', 'voice')),
                "issuedAt" timestamptz(3) NOT NULL,
                "expiresAt" timestamptz(3) NOT NULL,
                -- Not a foreign key: a ticket stays used after its item is removed.
                "usedByItemId" uuid
            );
            CREATE INDEX capture_tickets_by_owner ON capture_tickets ("ownerId");
            CREATE INDEX capture_tickets_by_expiry ON capture_tickets ("expiresAt");

            CREATE TABLE items (
                id uuid PRIMARY KEY,
                "recordId" uuid NOT NULL REFERENCES records ON DELETE CASCADE,
                position integer NOT NULL,
                kind text NOT NULL CHECK (kind IN ('photo', 'video', 'voice', 'note')),
                origin text NOT NULL CHECK (origin IN ('live', 'attached')),
                text text,
                "storageKey" text,
                "mimeType" text,
                bytes bigint CHECK (bytes >= 0),
                "durationSec" integer,
                width integer,
                height integer,
                "contentHash" text,
                "previewKey" text,
                "previewHash" text,
                "previewWidth" integer,
                "previewHeight" integer,
                -- Not a foreign key: expired tickets are swept.
                "captureTicketId" uuid CONSTRAINT ticket_is_claimed_once UNIQUE,
                "serverCapturedAt" timestamptz(3),
                "hashReceivedAt" timestamptz(3),
                -- Names the staged upload and the stored objects. A retry gets a new one.
                "uploadId" uuid UNIQUE,
                "uploadState" text NOT NULL CHECK ("uploadState" IN ('pending', 'uploading', 'done', 'failed')),
                "downgradeReason" text,
                "failureReason" text,
                CONSTRAINT one_item_per_position UNIQUE ("recordId", position) DEFERRABLE INITIALLY DEFERRED,
                CONSTRAINT only_live_item_has_time CHECK ((origin = 'live') = ("serverCapturedAt" IS NOT NULL)),
                CONSTRAINT live_item_has_ticket CHECK (origin = 'attached' OR "captureTicketId" IS NOT NULL),
                CONSTRAINT note_is_attached CHECK (kind <> 'note' OR origin = 'attached'),
                CONSTRAINT done_item_has_hash CHECK ("uploadState" <> 'done' OR "contentHash" IS NOT NULL),
                CONSTRAINT failed_item_has_reason CHECK (("uploadState" = 'failed') = ("failureReason" IS NOT NULL))
            );
        `);
    }

    async down(queryRunner) {
        await queryRunner.query('DROP TABLE items, capture_tickets, records');
    }
}
