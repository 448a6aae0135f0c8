import { jest } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { ROOT } from '../../../tools/expo';

/** Compiles global.css for this platform and gives it to NativeWind, as Metro does. */
export function loadStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input=global.css'],
    {
      cwd: ROOT,
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  // Under Jest, NativeWind styles nothing until this is loaded. It touches deprecated components.
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.requireActual('react-native-css-interop/dist/runtime/components');
  warn.mockRestore();
  injectData(cssToReactNativeRuntime(css, { inlineRem: 16 }));
}
