import type { ReactNode } from 'react';

/** A detail without a value is left out. */
export function DetailList({
  details,
}: {
  details: [label: string, value: ReactNode][];
}): ReactNode {
  return (
    <dl className="divide-y divide-border rounded-xl border border-border bg-subtle px-4">
      {details
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <div key={label} className="grid grid-cols-[1fr_2fr] items-center gap-4 py-2.5">
            <dt className="text-muted">{label}</dt>
            <dd className="font-medium wrap-anywhere whitespace-pre-line">{value}</dd>
          </div>
        ))}
    </dl>
  );
}
