/** Phones have the in-app browser, so nothing opens outside the app. */
export const openInNewTab: ((url: string) => void) | null = null;
