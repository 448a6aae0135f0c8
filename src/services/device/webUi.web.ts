export const openInNewTab: ((url: string) => void) | null = (url) => {
  window.open(url, '_blank', 'noopener,noreferrer');
};
