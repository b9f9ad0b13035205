import { createParamDecorator, Dependencies, Injectable, SetMetadata } from '@nestjs/common';
import { Reflector } from '@nestjs/core';

import { SessionsService } from '../services/sessions.service.js';
import { ApiError } from './api-error.js';

const IS_PUBLIC = Symbol('isPublic');

/** Exempts a route or a controller from the bearer token that every other route requires. */
export function Public() {
    return SetMetadata(IS_PUBLIC, true);
}

/** The signed-in user's row. Its `tier` is the tier in force now. */
export const CurrentUser = createParamDecorator((data, context) => context.switchToHttp().getRequest().user);

@Injectable()
@Dependencies(Reflector, SessionsService)
export class SessionGuard {
    constructor(reflector, sessions) {
        this.reflector = reflector;
        this.sessions = sessions;
    }

    async canActivate(context) {
        if (this.reflector.getAllAndOverride(IS_PUBLIC, [context.getHandler(), context.getClass()])) {
            return true;
        }
        const request = context.switchToHttp().getRequest();
        const token = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
        request.user = token && (await this.sessions.findUserByToken(token));
        if (!request.user) {
            throw new ApiError(401, 'unauthorized', 'Sign-in failed, try again');
        }
        return true;
    }
}
