const { DARK, FONTS, LIGHT } = require('./src/constants/theme.ts');

const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

// In pixels, so that a larger text size grows the text and not the space around it.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 14, 16, 24, 32];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    spacing: Object.fromEntries(steps.map((step) => [step, `${step * 4}px`])),
    extend: {
      colors: Object.fromEntries(Object.keys(LIGHT).map((name) => [name, `var(--${name})`])),
      fontFamily: FONTS,
      borderRadius: { field: '8px', card: '12px', dialog: '16px', sheet: '20px' },
      maxWidth: { page: '720px', dialog: '400px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(LIGHT),
        '@media (prefers-color-scheme: dark)': { ':root': variables(DARK) },
      }),
  ],
};
