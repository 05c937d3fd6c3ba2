import { createContext, type ReactNode, use, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../theme';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import type { Option } from '../controls/Chip';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Sheet } from './Sheet';

interface Dialog<Result> {
  title: string;
  renderContent: (resolve: (result: Result | null) => void) => ReactNode;
}

type OpenDialog = <Result>(dialog: Dialog<Result>) => Promise<Result | null>;

interface ActiveDialog {
  id: number;
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

const DialogContext = createContext<OpenDialog | null>(null);

/** Shows one dialog at a time; opening another dismisses the previous one. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<ActiveDialog | null>(null);
  const latestDialogRef = useRef<ActiveDialog | null>(null);

  const openDialog = useCallback(
    <Result,>({ title, renderContent }: Dialog<Result>) =>
      new Promise<Result | null>((resolve) => {
        const id = (latestDialogRef.current?.id ?? 0) + 1;
        const close = (result: Result | null) => {
          setDialog((current) => (current?.id === id ? null : current));
          resolve(result);
        };
        latestDialogRef.current?.dismiss();
        const content = renderContent(close);
        latestDialogRef.current = { id, title, content, dismiss: () => close(null) };
        setDialog(latestDialogRef.current);
      }),
    [],
  );

  return (
    <DialogContext value={openDialog}>
      {children}
      {dialog && (
        <Sheet key={dialog.id} isOpen title={dialog.title} onClose={dialog.dismiss}>
          {dialog.content}
        </Sheet>
      )}
    </DialogContext>
  );
}

function useOpenDialog(): OpenDialog {
  const openDialog = use(DialogContext);
  if (!openDialog) throw new Error('useConfirm and useActionSheet require an enclosing UiProvider');
  return openDialog;
}

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The returned function resolves to true only when the user presses the confirm button. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const openDialog = useOpenDialog();
  return async ({ title, message, confirmLabel, cancelLabel, isDestructive }) => {
    const isConfirmed = await openDialog<boolean>({
      title,
      renderContent: (resolve) => (
        <>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => resolve(true)}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="outline"
            onPress={() => resolve(false)}
          />
        </>
      ),
    });
    return isConfirmed ?? false;
  };
}

interface ActionSheetOptions<Value> {
  title: string;
  actions: readonly (Option<Value> & { tone?: Tone })[];
}

/** The returned function resolves to the chosen action's value, or to null when dismissed. */
export function useActionSheet(): <const Value>(
  options: ActionSheetOptions<Value>,
) => Promise<Value | null> {
  const openDialog = useOpenDialog();
  return <const Value,>({ title, actions }: ActionSheetOptions<Value>) =>
    openDialog<Value>({
      title,
      renderContent: (resolve) => (
        <ListCard>
          {actions.map(({ value, label, description, ...appearance }) => (
            <ListRow
              key={label}
              {...appearance}
              title={label}
              subtitle={description}
              trailing={null}
              onPress={() => resolve(value)}
            />
          ))}
        </ListCard>
      ),
    });
}
