import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../api';
import { Button, Column, Notice, Text } from '../../../components';
import { getErrorMessage, useFormat } from '../../../i18n';
import { useSession } from '../../../session';
import { colors, radius, spacing } from '../../../theme';
import { PrivacyLink } from '../../privacy';
import { BrandHero } from '../components/BrandHero';
import { LanguageOptions } from '../components/LanguageOptions';
import { useSignIn } from '../useSignIn';

function useSignInNotice(error: Error | null): ReactNode {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const { signOutCause } = useSession();
  const format = useFormat();

  if (!isOnline) {
    return <Notice tone="warning" icon="cloud-off-outline" message={t('signIn.offline')} />;
  }
  if (error) {
    return (
      <Notice isAlert tone="danger" title={t('signIn.failed')} message={getErrorMessage(error)} />
    );
  }
  switch (signOutCause?.type) {
    case 'expired':
      return <Notice title={t('signIn.expiredTitle')} message={t('signIn.expiredMessage')} />;
    case 'deletionRequested': {
      const date = format.date(signOutCause.dueAt);
      return (
        <Notice title={t('signIn.deletionTitle', { date })} message={t('signIn.deletionMessage')} />
      );
    }
    case 'accountErased':
      return <Notice title={t('signIn.erasedTitle')} message={t('signIn.erasedMessage')} />;
    case undefined:
      return null;
  }
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation('account');
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();
  const notice = useSignInNotice(signIn.error);

  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <StatusBar style="light" />
        <BrandHero isCompact={notice !== null} />
        <Column style={styles.sheet}>
          <Column gap="xs">
            <Text variant="headline">{t('signIn.welcome')}</Text>
            <Text color="textMuted">{t('signIn.chooseLanguage')}</Text>
          </Column>
          <LanguageOptions />
        </Column>
      </ScrollView>
      <Column gap="sm" style={[styles.footer, { paddingBottom: insets.bottom + spacing.xs }]}>
        {notice}
        <Button
          variant="outline"
          icon="google"
          label={t('signIn.google')}
          isLoading={signIn.isPending}
          onPress={() => signIn.mutate()}
        />
        <PrivacyLink />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  sheet: {
    marginTop: -radius.sheet,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
