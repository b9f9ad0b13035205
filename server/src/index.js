// What an entry point outside this workspace needs in order to start the server.
export { createServer, startListening } from './create-server.js';
export { createKeyFile } from './cryptography/signing-key.js';
export { DatabaseUnreachableError } from './database/data-source.js';
export { OperatorError, PortInUseError, runEntryPoint } from './operator-error.js';
export { loadEnvironment, parseSettings } from './settings.js';
export { waitForStopSignal } from './stop-signal.js';
