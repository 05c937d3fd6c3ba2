import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../theme';
import { Card } from '../layout/Card';
import { SectionLabel } from '../layout/SectionLabel';

export function FormCard({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <>
      {title ? <SectionLabel title={title} /> : null}
      <Card style={styles.card}>{children}</Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, borderRadius: radius.card } });
