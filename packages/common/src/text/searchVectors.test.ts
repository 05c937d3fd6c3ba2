import { normalizeSearchText } from './search';
import vectors from './searchVectors.json';

// The server's port of the function is tested against the same file.
test.each(Object.entries(vectors))('normalises %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
