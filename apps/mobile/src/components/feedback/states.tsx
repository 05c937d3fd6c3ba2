import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../i18n';
import { useServices } from '../../services';
import { radius, sizes, spacing } from '../../theme';
import type { PictureName } from '../basics/pictures';
import { Text } from '../basics/Text';
import { PictureTile } from '../basics/Tile';
import { Button, type ButtonProps } from '../controls/Button';
import { ScreenInsetContext } from '../layout/ScreenInsetContext';

export interface EmptyStateProps {
  picture: PictureName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** A smaller version for one section of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  picture,
  title,
  message,
  action,
  isCompact,
  children,
}: EmptyStateProps): ReactNode {
  const bottomInset = use(ScreenInsetContext);
  const content = (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <PictureTile picture={picture} size={isCompact ? 'lg' : 'xl'} style={styles.picture} />
      <Text variant={isCompact ? 'bodyStrong' : 'heading'} align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="bodySmall" color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button isCompact={isCompact} {...action} style={styles.action} />}
      {children}
    </View>
  );

  if (isCompact || bottomInset === null) return content;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.scrollContent, { paddingBottom: bottomInset }]}
    >
      {content}
    </ScrollView>
  );
}

interface RetryStateProps extends Partial<EmptyStateProps> {
  onRetry?: () => void;
}

function RetryState({ onRetry, ...props }: EmptyStateProps & RetryStateProps): ReactNode {
  const { t } = useTranslation();
  const label = t('actions.retry');
  return (
    <EmptyState
      action={onRetry && { label, icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      {...props}
    />
  );
}

export function ErrorState({ error, ...props }: RetryStateProps & { error?: unknown }): ReactNode {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  return (
    <RetryState picture="warning" title={t('states.errorTitle')} message={message} {...props} />
  );
}

export function NeedsInternet(props: RetryStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RetryState
      picture="antenna"
      title={t('states.needsInternetTitle')}
      message={t('states.needsInternetMessage')}
      {...props}
    />
  );
}

export function NoResults({
  onReset,
  ...props
}: Partial<EmptyStateProps> & { onReset?: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('states.noResultsAction');
  return (
    <EmptyState
      picture="search"
      title={t('states.noResultsTitle')}
      message={t('states.noResultsMessage')}
      action={onReset && { label, variant: 'secondary', onPress: onReset }}
      {...props}
    />
  );
}

/** `message` says which permission is missing and what it is for. */
export function PermissionDenied(props: Partial<EmptyStateProps> & { message: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  return (
    <EmptyState
      picture="lock"
      title={t('states.permissionTitle')}
      action={{
        label: t('actions.openSettings'),
        variant: 'secondary',
        onPress: () => void links.openAppSettings(),
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  scrollContent: { flexGrow: 1 },
  compactContainer: { flexGrow: 0, paddingVertical: spacing.md },
  picture: { marginBottom: spacing.sm, borderRadius: radius.pill },
  message: { maxWidth: sizes.messageWidth },
  action: { marginTop: spacing.sm },
});
