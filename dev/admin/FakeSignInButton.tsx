import type { GoogleSignInButtonProps } from '@yaylov/admin';
import { useState } from 'react';

/** Stands in for Google's button. The dev server accepts `dev:<subject>` as an ID token. */
export function FakeSignInButton({ onIdToken }: GoogleSignInButtonProps) {
  const [subject, setSubject] = useState('admin');
  return (
    <form className="grid gap-2" action={() => onIdToken(`dev:${subject}`)}>
      <input
        aria-label="Subject"
        className="control"
        value={subject}
        onChange={(event) => setSubject(event.target.value)}
      />
      <button className="control font-semibold">Sign in with the fake Google</button>
    </form>
  );
}
