import { NestFactory } from '@nestjs/core';

import { AppModule } from './app.module.js';
import { openDatabase } from './database/data-source.js';
import { ApiErrorFilter } from './http/api-error.filter.js';
import { checkBodyType } from './http/body-type.js';
import { serveOpenApiDocument } from './http/openapi.js';
import { createRequestLimit } from './http/request-limit.js';
import { createRequestTimeout } from './http/request-timeout.js';
import { createSecurityHeaders } from './http/security-headers.js';
import { createValidationPipe } from './http/validation.js';
import { createLogger, createRequestLogger } from './logging.js';
import { PortInUseError } from './operator-error.js';

// A 10,000-character note can take 12 bytes per character as JSON escapes.
const MAX_JSON_BODY_SIZE = '256kb';

// Opens and uploads have limits of their own.
export const MAX_RUNNING_AUTH_REQUESTS = 400;
const MAX_RUNNING_OWNER_REQUESTS = 1000;
const MAX_RUNNING_DOWNLOADS = 2000;

/**
 * Returns the initialized Nest application, not yet listening. injection-tokens.js describes `settings`, `clock`,
 * `googleKeys` and `purchaseChecker`. `middleware` is Express middleware that runs ahead of the routes.
 */
export async function createServer({
    settings,
    databaseRole,
    clock,
    googleKeys,
    purchaseChecker,
    logDestination,
    middleware = [],
}) {
    const logger = createLogger(settings.logLevel, logDestination);
    const dataSource = await openDatabase({ databaseUrl: settings.databaseUrl, role: databaseRole, logger });
    const rootModule = AppModule.register({ settings, dataSource, logger, clock, googleKeys, purchaseChecker });
    const app = await NestFactory.create(rootModule, { logger: false, bodyParser: false, abortOnError: false });

    app.set('trust proxy', settings.trustedProxies);
    app.set('etag', false);
    app.use(createRequestTimeout(app.getHttpServer()));
    app.use(createRequestLogger(logger), createSecurityHeaders(settings), ...middleware, checkBodyType);
    app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
    // After the body parser, so that a client that sends its body slowly holds no slot.
    app.use('/auth', createRequestLimit(MAX_RUNNING_AUTH_REQUESTS));
    app.use(['/billing', '/items', '/me', '/records', '/tickets'], createRequestLimit(MAX_RUNNING_OWNER_REQUESTS));
    app.use(['/downloads', '/media'], createRequestLimit(MAX_RUNNING_DOWNLOADS));
    app.useGlobalPipes(createValidationPipe());
    app.useGlobalFilters(new ApiErrorFilter());
    serveOpenApiDocument(app, settings);

    try {
        return await app.init();
    } catch (error) {
        await app.close();
        throw error;
    }
}

export async function startListening(app, { host, port }) {
    try {
        await app.listen(port, host);
    } catch (error) {
        throw error.code === 'EADDRINUSE' ? new PortInUseError('PORT', port) : error;
    }
}
