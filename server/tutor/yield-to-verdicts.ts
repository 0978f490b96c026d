import { setImmediate } from 'node:timers/promises';
import pLimit from 'p-limit';

const limitConcurrency = pLimit(1);

/**
 * Resumes one caller per event loop iteration, in FIFO order. Under load, replies then queue here, and a verdict
 * waits for at most one of them at each of its I/O steps.
 */
export const yieldToVerdicts = () => limitConcurrency(() => setImmediate());
