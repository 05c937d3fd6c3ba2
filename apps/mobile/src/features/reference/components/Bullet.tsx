import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../../components';
import type { ColorName } from '../../../theme';

const BULLET_MARK = '•';

export function Bullet({ text, color }: { text: string; color: ColorName }): ReactNode {
  return (
    <Row align="flex-start">
      <Text aria-hidden color={color} weight="bold">
        {BULLET_MARK}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
