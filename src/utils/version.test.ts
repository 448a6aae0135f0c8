import * as fc from 'fast-check';
import { parseVersion, supportFor } from './version';

it.each([
  ['2023.10', 'none'],
  ['2023.11 64bit', 'readOnly'],
  ['2025.10.2', 'readOnly'],
  ['2026.2', 'readOnly'],
  ['2026.13.9', 'readOnly'],
  ['2026.14', 'full'],
  ['2026.100\n', 'full'],
  ['2027.01', 'full'],
])('takes %j as %s', (text, support) => expect(supportFor(parseVersion(text))).toBe(support));

it('reads any text as no version, or as numbers that it starts with', () => {
  const property = fc.property(fc.string({ unit: fc.constantFrom(...'0126. bx<\n') }), (text) => {
    const version = parseVersion(text);
    expect(
      version === null || (/^\d+(\.\d+)+$/.test(version) && text.trim().startsWith(version)),
    ).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
