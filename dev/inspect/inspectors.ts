import type { Inspector } from './inspector';

/** In the order in which they are offered a file. */
export const INSPECTORS: readonly Inspector[] = [];
