// The entry point of `npm run admin`.
import { Command } from 'commander';

import { parseDayCount, parseEmail, parseRecordReference } from './admin/arguments.js';
import { checkInstallation } from './admin/check-installation.js';
import { createSigningKey, grantPro, revokePro, takeDownLink } from './admin/commands.js';
import { runWithServices } from './admin/run-with-services.js';
import { runEntryPoint } from './operator-error.js';

const program = new Command('npm run admin --').description('Operator commands. They read the server’s settings.');

program
    .command('new-key')
    .description('write a new signing key; needs no setting, and never overwrites')
    .argument('<file>', 'where to write the key')
    .action(createSigningKey);

program
    .command('grant-pro')
    .description('make an account Pro; never shortens the time that it already has')
    .argument('<email>', 'the account’s address', parseEmail)
    .option('--days <count>', 'end after this many days (default: no end)', parseDayCount)
    .action((email, { days }) => runWithServices((app) => grantPro(app, email, days)));

program
    .command('revoke-pro')
    .description('make an account Free now')
    .argument('<email>', 'the account’s address', parseEmail)
    .action((email) => runWithServices((app) => revokePro(app, email)));

program
    .command('check')
    .description(
        'check every sealed record; list damaged records and unknown objects, and exit with 1 if there are any',
    )
    .action(async () => {
        const isIntact = await runWithServices(checkInstallation);
        process.exitCode = isIntact ? 0 : 1;
    });

program
    .command('take-down')
    .description('close a link and delete its record for good')
    .argument('<link>', 'the link, or the record’s id', parseRecordReference)
    .action((reference) => runWithServices((app) => takeDownLink(app, reference)));

await runEntryPoint(() => program.parseAsync());
