import { Controller, Dependencies, Get } from '@nestjs/common';

import { KeyringService } from '../cryptography/keyring.service.js';
import { Public } from '../http/session.guard.js';

@Controller()
@Dependencies(KeyringService)
export class KeysController {
    constructor(keyring) {
        this.keyring = keyring;
    }

    @Public()
    @Get('.well-known/waxmark-keys.json')
    listKeys() {
        return { keys: this.keyring.trustedKeys };
    }
}
