import { Body, Controller, Dependencies, HttpCode, Post } from '@nestjs/common';
import { codeConfirmationSchema, forgotPasswordSchema, loginSchema, registrationSchema } from '@waxmark/core/inputs';
import { z } from 'zod';

import { ClientNetwork } from '../http/client-address.js';
import { BearerToken, Public } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';
import { BillingService } from '../services/billing.service.js';
import { EmailAuthService } from '../services/email-auth.service.js';
import { GoogleAuthService } from '../services/google-auth.service.js';
import { SessionsService } from '../services/sessions.service.js';
import { buildUserReply } from './user-reply.js';

const googleLoginSchema = z.object({ idToken: z.string('The Google ID token is missing.') });

@Controller('auth')
@Dependencies(EmailAuthService, GoogleAuthService, SessionsService, BillingService)
export class AuthController {
    constructor(emailAuth, googleAuth, sessions, billing) {
        this.emailAuth = emailAuth;
        this.googleAuth = googleAuth;
        this.sessions = sessions;
        this.billing = billing;
    }

    @Post('register')
    @Public()
    @HttpCode(202)
    @Arguments(Body({ schema: registrationSchema }), ClientNetwork())
    requestSignUp(body, network) {
        return this.emailAuth.requestSignUp(body, network);
    }

    @Post('verify')
    @Public()
    @HttpCode(200)
    @Arguments(Body({ schema: codeConfirmationSchema }), ClientNetwork())
    async confirmSignUp(body, network) {
        return this.#buildSessionReply(await this.emailAuth.confirmSignUp(body, network));
    }

    @Post('login')
    @Public()
    @HttpCode(200)
    @Arguments(Body({ schema: loginSchema }), ClientNetwork())
    async logIn(body, network) {
        return this.#buildSessionReply(await this.emailAuth.logIn(body, network));
    }

    @Post('google')
    @Public()
    @HttpCode(200)
    @Arguments(Body({ schema: googleLoginSchema }), ClientNetwork())
    async logInWithGoogle(body, network) {
        return this.#buildSessionReply(await this.googleAuth.logIn(body, network));
    }

    @Post('forgot')
    @Public()
    @HttpCode(202)
    @Arguments(Body({ schema: forgotPasswordSchema }), ClientNetwork())
    requestReset(body, network) {
        return this.emailAuth.requestReset(body, network);
    }

    @Post('reset')
    @Public()
    @HttpCode(200)
    @Arguments(Body({ schema: codeConfirmationSchema }), ClientNetwork())
    async confirmReset(body, network) {
        return this.#buildSessionReply(await this.emailAuth.confirmReset(body, network));
    }

    @Post('logout')
    @HttpCode(204)
    @Arguments(BearerToken())
    logOut(token) {
        return this.sessions.revokeSession(token);
    }

    async #buildSessionReply({ token, user }) {
        return { token, user: buildUserReply(await this.billing.refreshTier(user)) };
    }
}
