const STATUS_BY_VIOLATION_CODE = { 'pro-required': 403, 'too-large': 413 };

/** Thrown by a route handler, and sent as `{ code, message }`. */
export class Refusal extends Error {
    constructor(status, code, message) {
        super(message);
        this.status = status;
        this.code = code;
    }
}

/** Throws for a `{ code, message }` from core's limit rules. Does nothing for null. */
export function refuseViolation(violation) {
    if (violation) {
        throw new Refusal(STATUS_BY_VIOLATION_CODE[violation.code] ?? 409, violation.code, violation.message);
    }
}

export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input);
    if (error) {
        throw new Refusal(400, 'invalid-input', error.issues[0].message);
    }
    return data;
}
