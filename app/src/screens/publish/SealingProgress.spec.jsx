import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@waxmark/core';
import { advanceSeconds, getButton, openEditor, pressButton } from '@waxmark/test/app/editor-driver.jsx';
import { waitForDelay } from '@waxmark/test/app/headless-app.js';
import { isPublishRequest } from '@waxmark/test/app/request-matchers.js';

describe('sealing that takes over 30 seconds', () => {
    beforeEach(async () => {
        const phone = await openEditor({ items: [{ text: 'Keys left with the agent.' }] });
        phone.network.interceptMatching(isPublishRequest, (request, forward) =>
            waitForDelay(MINUTE_MS).then(() => forward(request)),
        );
        await pressButton('Publish');
        await pressButton('Seal record');
        await advanceSeconds(30);
    });

    it('lets the user go back to the Editor', async () => {
        await pressButton('Close');

        expect(screen.queryByText('Sealing your record')).toBeNull();
        expect(getButton('Publish')).toBeOnTheScreen();
    });

    it('still leads to the record once it has finished', async () => {
        await pressButton('Close');

        await advanceSeconds(31);

        expect(getButton('View record')).toBeOnTheScreen();
    });
});
