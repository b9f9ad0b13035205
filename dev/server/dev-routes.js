import { randomUUID } from 'node:crypto';

import { DAY_MS, SECOND_MS } from '@waxmark/core';
import { User } from '@waxmark/server/src/database/schemas/user.schema.js';
import { SessionsService } from '@waxmark/server/src/services/sessions.service.js';
import express from 'express';
import { DataSource } from 'typeorm';

export function createDevRoutes({ getApp, clock }) {
    const router = express.Router();
    router.use('/dev', express.json());
    router.post('/dev/users', async (request, response) => {
        const id = randomUUID();
        const { tier } = request.body;
        const user = { id, authUid: id, displayName: '', email: `${id}@example.com`, tier, createdAt: clock.now() };
        await getApp().get(DataSource).manager.insert(User, user);
        response.json({
            user,
            token: await getApp()
                .get(SessionsService)
                .createSession(id, 36_500 * DAY_MS),
        });
    });
    router.post('/dev/clock', (request, response) => {
        clock.advanceTime(request.body.advanceSec * SECOND_MS);
        response.json({ now: clock.now() });
    });
    return router;
}
