import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../basics/Icon';
import { Column, Row } from '../basics/Stack';
import { Text } from '../basics/Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  isLabelHidden?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
          {isOptional && <Text variant="caption">{` · ${t('form.optional')}`}</Text>}
        </Text>
      )}
      {children}
      {error ? (
        <Row gap="xs">
          <Icon name="alert-circle" size="xs" color="danger" />
          <Column isFlexible>
            <Text
              role="alert"
              aria-live="polite"
              variant="caption"
              color="danger"
              weight="semibold"
            >
              {error}
            </Text>
          </Column>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}
