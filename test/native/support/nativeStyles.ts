import { execFileSync } from 'node:child_process';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

/** Compiles the app's Tailwind classes into React Native styles, as NativeWind's Metro plugin does. */
export function registerNativeStyles(platform: string) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: platform },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
