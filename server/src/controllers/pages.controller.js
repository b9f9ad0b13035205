import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { Controller, Dependencies, Get, Header, Param, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';

import { KeyringService } from '../cryptography/keyring.service.js';
import { NotFoundError } from '../http/api-error.js';
import { PAGE_POLICY, VERIFIER_POLICY } from '../http/security-headers.js';
import { Public } from '../http/session.guard.js';
import { Arguments } from '../http/validation.js';

// The same relative path holds from server/src and from server/dist.
const BUILD_DIRECTORY = path.join(import.meta.dirname, '..', '..', '..', 'viewer', 'dist');

const ASSET_NAME_PATTERN = /^[\w-]{1,100}\.(js|css|woff2)$/;
const ENCODING_SUFFIXES = { br: '.br', gzip: '.gz' };
const TRUSTED_KEYS_PLACEHOLDER = '{{trustedKeys}}';

/** Serves the files that viewer/build.js wrote. */
@Controller()
@Public()
@ApiExcludeController()
@Dependencies(KeyringService)
export class PagesController {
    constructor(keyring) {
        this.keyring = keyring;
    }

    /** The page is the same for every slug, so it reveals nothing. Messengers can append text to a link's path. */
    @Get(['v/:slug', 'v/:slug/:suffix'])
    @Arguments(Res())
    async sendViewer(response) {
        sendPage(response, await readPage('viewer'), PAGE_POLICY);
    }

    @Get('verify')
    @Arguments(Res())
    async sendVerifier(response) {
        const html = await readPage('verifier');
        sendPage(response, html.replace(TRUSTED_KEYS_PLACEHOLDER, this.keyring.trustedKeys.join(',')), VERIFIER_POLICY);
    }

    @Get()
    @Arguments(Res())
    async sendHome(response) {
        response.removeHeader('X-Robots-Tag');
        sendPage(response, await readPage('home'), PAGE_POLICY);
    }

    @Get('privacy')
    @Arguments(Res())
    async sendPrivacy(response) {
        response.removeHeader('X-Robots-Tag');
        sendPage(response, await readPage('privacy'), PAGE_POLICY);
    }

    @Get('robots.txt')
    @Header('Content-Type', 'text/plain')
    getRobotsRules() {
        return 'User-agent: *\nAllow: /$\nAllow: /privacy\nAllow: /assets/\nDisallow: /\n';
    }

    @Get('assets/:name')
    @Arguments(Param('name'), Req(), Res())
    async sendAsset(name, request, response) {
        if (!ASSET_NAME_PATTERN.test(name)) {
            throw new NotFoundError('file');
        }
        const encodings = name.endsWith('.woff2') ? [] : Object.keys(ENCODING_SUFFIXES);
        const encoding = encodings.find((candidate) => request.acceptsEncodings(candidate));
        const content = await readAsset(name + (ENCODING_SUFFIXES[encoding] ?? ''));
        if (encoding) {
            response.set('Content-Encoding', encoding);
        }
        response.set('Cache-Control', 'public, max-age=31536000, immutable');
        response.vary('Accept-Encoding').type(path.extname(name)).send(content);
    }
}

function readPage(name) {
    return readFile(path.join(BUILD_DIRECTORY, `${name}.html`), 'utf8');
}

function sendPage(response, html, contentSecurityPolicy) {
    response.set('Content-Security-Policy', contentSecurityPolicy).type('html').send(html);
}

async function readAsset(fileName) {
    try {
        return await readFile(path.join(BUILD_DIRECTORY, 'assets', fileName));
    } catch (error) {
        throw error.code === 'ENOENT' ? new NotFoundError('file') : error;
    }
}
