/** A failure that the operator can fix. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Runs an entry point's `main` function, and exits with status 1 if it throws. */
export async function runEntryPoint(main) {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof OperatorError ? error.message : error);
        process.exit(1);
    }
}

export class PortInUseError extends OperatorError {
    constructor(variableName, port) {
        super(`Port ${port} is in use. Stop the program that listens on it, or set ${variableName} to a free port.`);
    }
}
