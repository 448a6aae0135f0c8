/** expo/fetch ignores `cache`. Phones send no preflight, so this one header does no harm. */
export const NO_STORE: RequestInit = { headers: { 'Cache-Control': 'no-store' } };
