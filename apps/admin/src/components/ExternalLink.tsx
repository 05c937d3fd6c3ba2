import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';

/** Opens in a new tab, so that the open form or dialog stays as it is. */
export function ExternalLink({ href, children }: { href: string; children: ReactNode }): ReactNode {
  return (
    <a
      href={href}
      target="_blank"
      rel="noreferrer"
      className="inline-flex items-center gap-1 font-semibold text-primary hover:underline"
    >
      {children}
      <ArrowUpRight size={16} />
    </a>
  );
}
