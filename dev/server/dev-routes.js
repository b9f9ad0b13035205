import { DAY_MS, SECOND_MS } from '@waxmark/core';
import { emailSchema } from '@waxmark/core/inputs';
import { buildUserReply } from '@waxmark/server/src/controllers/user-reply.js';
import { ApiError } from '@waxmark/server/src/http/api-error.js';
import { idSchema } from '@waxmark/server/src/http/validation.js';
import { JobRunnerService } from '@waxmark/server/src/jobs/job-runner.service.js';
import { SessionsService } from '@waxmark/server/src/services/sessions.service.js';
import express from 'express';
import { DataSource } from 'typeorm';
import { z } from 'zod';

import { createDevUser, setUserTier } from './dev-users.js';
import { requireLocalRequest } from './local-only.js';

const YEAR_MS = 365 * DAY_MS;
const MAX_ADVANCE_SEC = (100 * YEAR_MS) / SECOND_MS;

/** Long enough that a token from POST /dev/users survives any movement of the clock. */
const SESSION_LIFETIME_MS = 1000 * YEAR_MS;

const tierSchema = z.enum(['free', 'pro']);
const newUserSchema = z.object({ tier: tierSchema.default('free') });
const tierChangeSchema = z.object({ id: idSchema, tier: tierSchema });
const clockSchema = z.object({ advanceSec: z.number().min(0).max(MAX_ADVANCE_SEC) });
const googleAccountSchema = z.object({
    email: emailSchema,
    name: z.string().optional(),
    sub: z.string().optional(),
    emailVerified: z.boolean().default(true),
});

/** Returns the router of the /dev routes. `getApp` returns the Nest application, which is created after the router. */
export function createDevRoutes({ getApp, clock, inbox, localGoogle }) {
    const router = express.Router();
    router.use('/dev', requireLocalRequest, express.json());

    router.post('/dev/users', async (request, response) => {
        const app = getApp();
        const user = await createDevUser(app, parseInput(newUserSchema, request.body));
        const { manager } = app.get(DataSource);
        const token = await app.get(SessionsService).createSession(manager, user.id, SESSION_LIFETIME_MS);
        response.json({ token, user: buildUserReply(user) });
    });

    router.post('/dev/users/:id/tier', async (request, response) => {
        const { id, tier } = parseInput(tierChangeSchema, { ...request.body, id: request.params.id });
        response.json({ user: buildUserReply(await setUserTier(getApp(), id, tier)) });
    });

    router.post('/dev/clock', async (request, response) => {
        clock.advanceTime(parseInput(clockSchema, request.body).advanceSec * SECOND_MS);
        await getApp().get(JobRunnerService).runDueJobs();
        response.json({ now: clock.now() });
    });

    router.get('/dev/mail', (request, response) => {
        response.json(inbox.mails.map(({ to, subject, text }) => ({ to, subject, text })));
    });

    router.get('/dev/inbox', (request, response) => {
        const mailTexts = inbox.mails.map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`);
        response.type('text').send(mailTexts.join('\n----------\n\n') || 'No mail yet.');
    });

    router.post('/dev/google/id-tokens', async (request, response) => {
        const { emailVerified, ...claims } = parseInput(googleAccountSchema, request.body);
        response.json({ idToken: await localGoogle.signIdToken({ ...claims, email_verified: emailVerified }) });
    });

    return router;
}

function parseInput(schema, input = {}) {
    const { data, error } = schema.safeParse(input);
    if (error) {
        throw new ApiError(400, 'invalid-input', z.prettifyError(error));
    }
    return data;
}
