import type { Operator } from '@yaylov/mobile/src/services/types';

export const FAKE_OPERATOR: Operator = { name: '«Yaylov» MChJ', email: 'yordam@example.com' };
