import which from 'which';

/** The system's Chromium: the one named by CHROMIUM, or else the one on PATH. */
export const CHROMIUM_PATH: string = which.sync(process.env.CHROMIUM ?? 'chromium');
