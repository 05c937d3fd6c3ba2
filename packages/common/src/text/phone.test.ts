import { formatPhone, parsePhone } from './phone';

test.each(['+998 90 123 45 67', '901234567', '998901234567', '(90) 123-45-67'])(
  'parsePhone reads %j',
  (text) => {
    expect(parsePhone(text)).toBe('+998901234567');
  },
);

test.each(['', '90 123', 'call 901234567'])('parsePhone refuses %j', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('+998901234567')).toBe('+998 90 123 45 67');
});

test('formatPhone keeps an incomplete number as typed', () => {
  expect(formatPhone('90 12')).toBe('90 12');
});
