import { TextDecoder } from 'node:util';

// sql.js decodes every text column, which with Expo's polyfill takes a third of a screen test.
globalThis.TextDecoder = TextDecoder;
