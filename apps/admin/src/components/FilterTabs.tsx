import type { ReactNode } from 'react';

interface FilterTabsProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  isOnDark?: boolean;
}

export function FilterTabs<Value extends string>({
  label,
  values,
  value: selectedValue,
  getLabel,
  onChange,
  isOnDark = false,
}: FilterTabsProps<Value>): ReactNode {
  const buttonClass = isOnDark
    ? 'text-white/70 hover:text-white aria-pressed:bg-white/15 aria-pressed:text-white'
    : 'text-neutral hover:text-ink aria-pressed:bg-white aria-pressed:text-primary aria-pressed:shadow-sm';
  return (
    <div
      role="group"
      aria-label={label}
      className={`flex flex-wrap rounded-lg p-1 ${isOnDark ? 'bg-white/6' : 'bg-neutral-fill'}`}
    >
      {values.map((value) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === selectedValue}
          onClick={() => onChange(value)}
          className={`h-8 flex-auto rounded-md px-3 text-[13px] font-semibold whitespace-nowrap ${buttonClass}`}
        >
          {getLabel(value)}
        </button>
      ))}
    </div>
  );
}
