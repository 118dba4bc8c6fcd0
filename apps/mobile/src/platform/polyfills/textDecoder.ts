import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has a TextEncoder, but no TextDecoder.
Object.assign(globalThis, { TextDecoder });
