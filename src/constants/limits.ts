export const DEFAULT_PORT = 49913;
export const DESKTOP_PORTS = [DEFAULT_PORT, 49914];
export const MAX_LABEL_LENGTH = 40;
export const TIMEOUT_SECONDS = { min: 2, max: 30, default: 8 };

/** Above this xLights stalls for a second at a time. */
export const MAX_REQUESTS_IN_FLIGHT = 4;
export const WRITE_PATIENCE_MS = 2 * 60_000;
export const UPLOAD_PATIENCE_MS = 5 * 60_000;

export const MAX_REPLY_MEGABYTES = 16;
export const MAX_MODELS = 20_000;
export const MAX_SCAN_ADDRESSES = 1024;

export const OLDEST_READABLE_VERSION = '2023.11';
export const OLDEST_EDITABLE_VERSION = '2026.14';
