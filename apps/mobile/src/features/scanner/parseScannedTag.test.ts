import { parseScannedTag } from './parseScannedTag';

test('drops the control characters around a tag', () => {
  expect(parseScannedTag('\u001dUZ 0042\r\n')).toBe('UZ 0042');
});

test.each(['', 'https://example.com/42', 'www.example.com', '1'.repeat(41)])(
  'refuses "%s"',
  (code) => {
    expect(parseScannedTag(code)).toBeNull();
  },
);
