export const APP_NAME = 'Light Controller Companion';
export const NOT_REPORTED = 'Not reported';
export const NOT_APPLIED = 'Desktop did not apply all changes.';
export const WEB_UI_UNREACHABLE = 'Controller web interface unreachable.';
export const INDEPENDENCE =
  'This app is independent of the xLights project, and is neither made nor endorsed by it.';
