import type { GoogleSignInButtonProps } from '@yaylov/admin';
import { useState } from 'react';

/** Stands in for Google's button. The dev server accepts `dev:<subject>` as an ID token. */
export function FakeSignInButton({ language, onIdToken }: GoogleSignInButtonProps) {
  const [subject, setSubject] = useState('admin');
  return (
    <form className="grid gap-2" action={() => onIdToken(`dev:${subject}`)}>
      <input
        aria-label="Subject"
        className="control"
        value={subject}
        onChange={(event) => setSubject(event.target.value)}
      />
      <button className="h-10 rounded-full bg-primary font-semibold text-white">
        {language === 'ru' ? 'Войти через Google (тест)' : 'Google orqali kirish (sinov)'}
      </button>
    </form>
  );
}
