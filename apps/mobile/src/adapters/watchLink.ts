import type { WatchLink } from '../services/watch';

/** The watch app needs an iPhone. */
export const watchLink: WatchLink | null = null;
