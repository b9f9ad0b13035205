import path from 'node:path';

import { hashSchema } from '@waxmark/core/inputs';
import dotenv from 'dotenv';
import { z } from 'zod';

import { OperatorError } from './operator-error.js';

const S3_VARIABLES = ['S3_BUCKET', 'S3_ACCESS_KEY', 'S3_SECRET_KEY'];

function createListSchema(elementSchema) {
    return z
        .string()
        .default('')
        .transform((text) =>
            text
                .split(',')
                .map((element) => element.trim())
                .filter(Boolean),
        )
        .pipe(z.array(elementSchema));
}

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true, error: 'expected an http:// or https:// URL' });
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges');

/** Every variable is explained in .env.example. */
const environmentSchema = z.object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    PUBLIC_URL: httpUrlSchema.refine((url) => new URL(url).pathname === '/', 'expected an origin without a path'),
    MEDIA_DIR: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_BUCKET: z.string().optional(),
    S3_ACCESS_KEY: z.string().optional(),
    S3_SECRET_KEY: z.string().optional(),
    S3_REGION: z.string().default('us-east-1'),
    SEAL_KEY_FILE: z.string(),
    SEAL_RETIRED_KEYS: createListSchema(hashSchema),
    SMTP_URL: z.string().regex(/^smtps?:\/\//, 'expected an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string().includes('@', 'expected an e-mail address'),
    GOOGLE_CLIENT_IDS: createListSchema(z.string()),
    TRUSTED_PROXIES: createListSchema(proxySchema),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Returns the variables of `.env` overridden by those of the process. An empty value counts as not set. */
export function loadEnvironment() {
    const environment = { ...process.env };
    dotenv.config({ processEnv: environment, quiet: true });
    const trimmedEntries = Object.entries(environment).map(([name, value]) => [name, value.trim()]);
    return Object.fromEntries(trimmedEntries.filter(([, value]) => value !== ''));
}

/** Returns the settings for `environment`, or throws a OperatorError that names each missing or invalid variable. */
export function parseSettings(environment) {
    const { data: variables, error } = environmentSchema.safeParse(environment);
    const problems = [
        ...(error?.issues ?? []).map(({ path: [name], message }) =>
            environment[name] === undefined ? `${name} is not set.` : `${name} is not valid: ${message}`,
        ),
        ...findStoreProblems(environment),
    ];
    if (problems.length > 0) {
        throw new OperatorError([...problems, 'Each setting is explained in .env.example.'].join('\n'));
    }
    return {
        databaseUrl: variables.DATABASE_URL,
        host: variables.HOST,
        port: variables.PORT,
        publicUrl: new URL(variables.PUBLIC_URL).origin,
        store: buildStoreSettings(variables),
        sealKeyFile: variables.SEAL_KEY_FILE,
        retiredKeys: variables.SEAL_RETIRED_KEYS,
        smtpUrl: variables.SMTP_URL,
        mailFrom: variables.MAIL_FROM,
        googleClientIds: variables.GOOGLE_CLIENT_IDS,
        trustedProxies: variables.TRUSTED_PROXIES,
        logLevel: variables.LOG_LEVEL,
    };
}

function findStoreProblems(environment) {
    if (!environment.S3_ENDPOINT) {
        return environment.MEDIA_DIR ? [] : ['MEDIA_DIR is not set, and neither is S3_ENDPOINT.'];
    }
    if (environment.MEDIA_DIR) {
        return ['MEDIA_DIR and S3_ENDPOINT are both set. Set only one.'];
    }
    return S3_VARIABLES.filter((name) => !environment[name]).map((name) => `${name} is not set.`);
}

function buildStoreSettings(variables) {
    if (!variables.S3_ENDPOINT) {
        return { type: 'directory', directory: path.resolve(variables.MEDIA_DIR) };
    }
    return {
        type: 's3',
        endpoint: variables.S3_ENDPOINT,
        region: variables.S3_REGION,
        bucket: variables.S3_BUCKET,
        accessKey: variables.S3_ACCESS_KEY,
        secretKey: variables.S3_SECRET_KEY,
    };
}
