/** xLights forbids reusing a reply but not keeping it, and nothing of a show may reach the disk. */
export const NO_STORE: RequestInit = { cache: 'no-store' };
