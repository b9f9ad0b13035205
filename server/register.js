// Preloaded with `node --import`, so that the server runs from its source in development and in benchmarks.
import { register } from 'node:module';

register('./loader-hooks.js', import.meta.url);
