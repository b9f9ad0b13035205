import { createCrashReporter } from './crash-reporter.js';

const USER_TEXT = 'Flat 4B';

function captureReport(report) {
    const sendError = jest.fn();
    report(createCrashReporter(sendError));
    return sendError.mock.lastCall[0];
}

function serializeError(error) {
    return JSON.stringify(error, Object.getOwnPropertyNames(error));
}

describe('crash reports', () => {
    it.each([
        ['a message', new TypeError(`Cannot parse ${USER_TEXT}`)],
        ['a message that looks like a stack frame', new Error(`Bad note:\n    at ${USER_TEXT} (door:10:30)`)],
        ['a name', Object.assign(new Error(), { name: USER_TEXT })],
        ['a code', Object.assign(new Error(), { code: USER_TEXT })],
        ['a cause', new Error('Failed', { cause: USER_TEXT })],
        ['a thrown string', USER_TEXT],
    ])('leave out user text in %s', (description, thrownValue) => {
        const report = captureReport((reporter) => reporter.reportError(thrownValue));
        expect(serializeError(report)).not.toContain(USER_TEXT);
    });

    it('keep the type, the code and the frames of an error from Hermes', () => {
        const frames = '    at sendChunk (address at main.jsbundle:1:48213)\n    at apply (native)';
        const error = { name: 'TypeError', code: 'ERR_UPLOAD', message: 'text', stack: `TypeError: text\n${frames}` };
        const report = captureReport((reporter) => reporter.reportError(error));
        expect(report.stack).toBe(`TypeError: TypeError (ERR_UPLOAD)\n${frames}`);
    });

    it('keep the OAuth code that says why a Google sign-in failed', () => {
        const error = Object.assign(new Error(USER_TEXT), { code: 'invalid_grant' });
        expect(captureReport((reporter) => reporter.reportError(error)).message).toBe('Error (invalid_grant)');
    });

    it('describe a failed call by its route', () => {
        const call = { method: 'post', route: '/records/:id/publish', status: 409, code: 'draft-changed' };
        const report = captureReport((reporter) => reporter.reportFailedCall(call));
        expect(report.message).toBe('POST /records/:id/publish 409 draft-changed');
    });

    it('leave out a route that holds a slug', () => {
        const call = { method: 'POST', route: '/v/4fTq9XbLm2RwZk7HcVp1Ns/open', status: 500 };
        expect(captureReport((reporter) => reporter.reportFailedCall(call)).message).toBe('POST 500');
    });

    it('stay silent when reporting fails', () => {
        const reporter = createCrashReporter(() => {
            throw new Error('Unreachable');
        });
        expect(() => reporter.reportError(new Error())).not.toThrow();
    });
});
