import { CircleCheck } from 'lucide-react';
import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';

const VISIBLE_DURATION_MS = 4000;

const ToastContext = createContext<(message: string) => void>(() => undefined);

export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that the same message shown twice restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <div role="status" className="fixed right-6 bottom-6 z-40">
        {toast && (
          <p className="flex items-center gap-3 rounded-xl bg-navy px-4 py-3 font-medium text-white shadow-xl">
            <CircleCheck size={18} className="text-success-border" />
            {toast.message}
          </p>
        )}
      </div>
    </ToastContext>
  );
}
