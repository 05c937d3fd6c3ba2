import { formatPhone, parsePhone } from './phone';

test.each(['+998 90 123 45 67', '901234567', '998901234567', '00998901234567', '(90) 123-45-67'])(
  'parsePhone reads %j',
  (text) => {
    expect(parsePhone(text)).toBe('+998901234567');
  },
);

test('parsePhone reads a foreign number with its country code', () => {
  expect(parsePhone('+7 (701) 123-45-67')).toBe('+77011234567');
});

test.each(['', '90 123', 'call 901234567', '+998 90 123 45 6', '+998 10 123 45 67', '+7 701'])(
  'parsePhone refuses %j',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('formatPhone groups the digits', () => {
  expect(formatPhone('+998901234567')).toBe('+998 90 123 45 67');
});

test('formatPhone keeps an incomplete number as typed', () => {
  expect(formatPhone('90 12')).toBe('90 12');
});
