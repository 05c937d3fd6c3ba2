import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Icon, type IconName, Text } from '../../../components';
import { useFormat } from '../../../i18n';
import { type CalendarDate, formatNumber, formatSigned } from '../../../text';
import { spacing } from '../../../theme';
import type { HerdBalance } from './balance';
import type { MovementReason } from './movements';

/** A rare line appears only when it has heads. */
const CHANGE_LINES: { reason: MovementReason; icon: IconName; isRare?: boolean }[] = [
  { reason: 'born', icon: 'baby-bottle-outline' },
  { reason: 'bought', icon: 'cart-outline' },
  { reason: 'initial', icon: 'clipboard-plus-outline', isRare: true },
  { reason: 'sold', icon: 'cash' },
  { reason: 'slaughtered', icon: 'knife', isRare: true },
  { reason: 'died', icon: 'heart-broken-outline' },
  { reason: 'lost', icon: 'help-circle-outline', isRare: true },
];

function formatChange(change: number): string {
  return formatSigned(change, (count) => formatNumber(count));
}

function CountLine({ label, date, count }: { label: string; date: CalendarDate; count: number }) {
  const format = useFormat();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${format.number(count)}`}
      style={styles.line}
    >
      <Column isFlexible gap="xxs">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption">{format.date(date, { hasYear: true })}</Text>
      </Column>
      <Text variant="title">{format.number(count)}</Text>
    </View>
  );
}

function ChangeLine({ label, icon, change }: { label: string; icon: IconName; change: number }) {
  const signColor = change > 0 ? 'success' : 'danger';
  const color = change === 0 ? 'textMuted' : signColor;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatChange(change)}`}
      style={styles.line}
    >
      <Icon name={icon} color={color} />
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={color}>
        {formatChange(change)}
      </Text>
    </View>
  );
}

export function BalanceCard({ balance }: { balance: HerdBalance }): ReactElement {
  const { t } = useTranslation('reports');
  const { changes } = balance;
  return (
    <Card>
      <CountLine label={t('herd.opening')} date={balance.startDate} count={balance.openingCount} />
      <Divider />
      {CHANGE_LINES.filter(({ reason, isRare }) => !isRare || changes[reason] !== 0).map(
        ({ reason, icon }) => (
          <ChangeLine
            key={reason}
            label={t(`herd.changes.${reason}`)}
            icon={icon}
            change={changes[reason]}
          />
        ),
      )}
      <Divider />
      <CountLine label={t('herd.closing')} date={balance.endDate} count={balance.closingCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
