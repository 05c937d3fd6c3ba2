import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-white enabled:hover:bg-primary-pressed',
  danger: 'bg-danger text-white enabled:hover:bg-danger/90',
  secondary: 'border border-control-border bg-white text-body enabled:hover:bg-neutral-fill',
  plain: 'text-primary enabled:hover:bg-primary-tint',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  isPending?: boolean;
}

/** A button without children needs an `aria-label`. */
export function Button({
  variant = 'secondary',
  icon: Icon,
  isPending = false,
  disabled,
  className = '',
  children,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      disabled={disabled || isPending}
      title={children ? undefined : props['aria-label']}
      className={`inline-flex h-10 shrink-0 items-center justify-center gap-2 rounded-lg font-semibold whitespace-nowrap transition-colors disabled:opacity-50 ${children ? 'px-4' : 'w-10'} ${VARIANT_CLASSES[variant]} ${className}`}
      {...props}
    >
      {isPending ? <LoaderCircle size={16} className="animate-spin" /> : Icon && <Icon size={16} />}
      {children}
    </button>
  );
}
