import { OLDEST_EDITABLE_VERSION, OLDEST_READABLE_VERSION } from '@/constants/limits';

export type Support = 'none' | 'readOnly' | 'full';

const VERSION = /^\d{1,4}(\.\d{1,4}){1,3}(?=$|[^\d.])/;

/** `2023.11 64bit` gives `2023.11`; text that is no version gives null. */
export function parseVersion(text: string): string | null {
  return VERSION.exec(text.trim())?.[0] ?? null;
}

function isAtLeast(version: string, minimum: string): boolean {
  const parts = version.split('.').map(Number);
  for (const [index, needed] of minimum.split('.').map(Number).entries()) {
    const part = parts[index] ?? 0;
    if (part !== needed) return part > needed;
  }
  return true;
}

export function supportFor(version: string): Support {
  if (isAtLeast(version, OLDEST_EDITABLE_VERSION)) return 'full';
  return isAtLeast(version, OLDEST_READABLE_VERSION) ? 'readOnly' : 'none';
}

export function describeOldVersion(version: string): string {
  return supportFor(version) === 'none'
    ? `xLights ${version} is too old for this app. Reading needs ${OLDEST_READABLE_VERSION} and editing needs ${OLDEST_EDITABLE_VERSION}. Update xLights on the desktop.`
    : `Editing needs xLights ${OLDEST_EDITABLE_VERSION} or later: ${version} can apply a change to the wrong model. You can still read, export and upload.`;
}
