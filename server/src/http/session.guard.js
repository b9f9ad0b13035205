import { applyDecorators, createParamDecorator, Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';

import { BillingService } from '../services/billing.service.js';
import { SessionsService } from '../services/sessions.service.js';
import { SignInError } from '../services/sign-in-error.js';

const IS_PUBLIC = Symbol('isPublic');

/** Exempts a route or a controller from the bearer token that every other route requires. */
export function Public() {
    // In OpenAPI, an empty security requirement means that no credential is needed.
    return applyDecorators(SetMetadata(IS_PUBLIC, true), ApiSecurity({}));
}

/** The signed-in user's row. Its `tier` is the tier in force now. */
export const CurrentUser = createParamDecorator((data, context) => context.switchToHttp().getRequest().user);

export const BearerToken = createParamDecorator((data, context) => getBearerToken(context.switchToHttp().getRequest()));

@Injectable()
@Dependencies(Reflector, SessionsService, BillingService)
export class SessionGuard {
    constructor(reflector, sessions, billing) {
        this.reflector = reflector;
        this.sessions = sessions;
        this.billing = billing;
    }

    async canActivate(context) {
        if (this.reflector.getAllAndOverride(IS_PUBLIC, [context.getHandler(), context.getClass()])) {
            return true;
        }
        const request = context.switchToHttp().getRequest();
        const token = getBearerToken(request);
        const user = token && (await this.sessions.resumeSession(token));
        if (!user) {
            throw new SignInError('unauthorized');
        }
        request.user = await this.billing.refreshTier(user);
        return true;
    }
}

function getBearerToken(request) {
    return /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
}
