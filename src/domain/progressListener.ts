/** `fraction` is the finished share of long work, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Awaited between two slices of long work, so that the caller can yield to the event loop. */
export type SliceListener = (fraction: number) => Promise<void>;
