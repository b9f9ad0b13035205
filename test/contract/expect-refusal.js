import { expect } from 'vitest';

export function expectRefusal(call, status, code) {
    return expect(call).rejects.toMatchObject({ status, code });
}
