import { NavigationRouteContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../i18n';
import { Text } from '../basics/Text';
import { Button, type ButtonProps } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Screen, type ScreenProps } from '../layout/Screen';
import { useToast } from '../overlays/Toast';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

/** Saves, then navigates or resets the form. A rejection is shown and the typed values stay. */
type SubmitHandler<Output> = (values: Output) => unknown;

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<
  ScreenProps,
  'footer' | 'floatingAction' | 'isScrollable'
> {
  form: UseFormReturn<Values, unknown, Output>;
  onSubmit: SubmitHandler<Output>;
  submitLabel?: string;
  submitVariant?: ButtonProps['variant'];
  isSubmitDisabled?: boolean;
  /** Replaces "Not saved" above the reason of a failure. */
  failureTitle?: string;
  /** A second way to submit, such as "save and add another". Hidden while typing, for space. */
  secondarySubmit?: { label: string; onSubmit: SubmitHandler<Output> };
  /** Pinned above the buttons, such as an order's total. */
  summary?: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSubmit,
  submitLabel,
  submitVariant,
  isSubmitDisabled,
  failureTitle,
  secondarySubmit,
  summary,
  children,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isInNavigator = use(NavigationRouteContext) !== undefined;
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  // A ref, because a second tap or the handler's own navigation can precede the next render.
  const isSubmittingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitForm(handler: SubmitHandler<Output>) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => handler(values))();
    } catch (error) {
      if (isMountedRef.current) setFailure({ error });
      else toast.showError(error);
    } finally {
      isSubmittingRef.current = false;
    }
  }

  const footer = (
    <>
      {failure && (
        <Notice
          isAlert
          tone="danger"
          title={failureTitle ?? t('form.saveFailed')}
          message={getErrorMessage(failure.error)}
        />
      )}
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="danger" weight="semibold" align="center">
          {t('form.hasErrors')}
        </Text>
      )}
      {summary}
      <Button
        label={submitLabel ?? t('actions.save')}
        variant={submitVariant}
        isLoading={isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={() => void submitForm(onSubmit)}
      />
      {secondarySubmit && !isKeyboardVisible && (
        <Button
          isCompact
          variant="text"
          label={secondarySubmit.label}
          isDisabled={isSubmitting || isSubmitDisabled}
          onPress={() => void submitForm(secondarySubmit.onSubmit)}
        />
      )}
    </>
  );

  return (
    <Screen {...screenProps} footer={footer}>
      {isInNavigator && (
        <UnsavedChangesGuard hasChanges={isDirty} canLeave={() => isSubmittingRef.current} />
      )}
      {children}
    </Screen>
  );
}
