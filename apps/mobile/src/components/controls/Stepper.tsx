import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, roundHalfUp } from '../../text';
import { sizes } from '../../theme';
import { Row } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconButton } from './IconButton';
import { inputStyles } from './inputStyles';

const MAX_FRACTION_DIGITS = 3;

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
  /** Replaces the read-only value, for example with an `Input`. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = formatNumber,
  children,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const changeBy = (delta: number) =>
    onChange(Math.min(max, Math.max(min, roundHalfUp(value + delta, MAX_FRACTION_DIGITS))));

  return (
    <Row role="group" aria-label={label} align="flex-start">
      <IconButton
        icon="minus"
        variant="outline"
        label={t('actions.decrease')}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <View style={styles.center}>
        {children ?? (
          <View style={[inputStyles.box, styles.value]}>
            <Text variant="heading" aria-live="polite">
              {formatValue(value)}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="plus"
        variant="outline"
        label={t('actions.increase')}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1 },
  value: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
