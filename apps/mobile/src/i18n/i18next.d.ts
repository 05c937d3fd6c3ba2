import 'i18next';

import type { uz } from './locales/uz';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof uz;
  }
}
