import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Collapsible from 'react-native-collapsible';
import { useReducedMotion } from 'react-native-reanimated';

import { Card, Column, Icon, Text, Touchable } from '../../../components';
import { durationsMs, sizes, spacing } from '../../../theme';
import { type GuideBlock, type GuideSection, parseGuideBody } from '../guideSections';
import { Bullet } from './Bullet';

/** The signs and the first aid come first, and a worried reader needs both at once. */
const EXPANDED_SECTION_COUNT = 2;

function Blocks({ blocks }: { blocks: GuideBlock[] }): ReactNode {
  return blocks.map(({ text, isBullet }, index) =>
    isBullet ? (
      <Bullet key={index} text={text} color="primary" />
    ) : (
      <Text key={index} color="textSecondary">
        {text}
      </Text>
    ),
  );
}

interface CollapsibleSectionProps {
  section: GuideSection;
  isInitiallyExpanded: boolean;
}

function CollapsibleSection({ section, isInitiallyExpanded }: CollapsibleSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const isMotionReduced = useReducedMotion();
  // Collapsible measures its content only when it opens; mounted open, it keeps a height of 0.
  const [isLaidOut, setIsLaidOut] = useState(false);
  return (
    <Card isFlush>
      <Touchable
        aria-label={section.heading}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="bodyStrong" style={styles.heading}>
          {section.heading}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </Touchable>
      <View aria-hidden={!isExpanded} onLayout={() => setIsLaidOut(true)}>
        <Collapsible
          collapsed={!(isExpanded && isLaidOut)}
          style={styles.fullWidth}
          duration={isMotionReduced ? 0 : durationsMs.sheet}
        >
          <Column gap="sm" style={styles.content}>
            <Blocks blocks={section.blocks} />
          </Column>
        </Collapsible>
      </View>
    </Card>
  );
}

export function GuideBody({ body }: { body: string }): ReactNode {
  const { introduction, sections } = parseGuideBody(body);
  return (
    <>
      <Blocks blocks={introduction} />
      {sections.map((section, index) => (
        <CollapsibleSection
          key={index}
          section={section}
          isInitiallyExpanded={index < EXPANDED_SECTION_COUNT}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // Collapsible positions its content absolutely while measuring it.
  fullWidth: { width: '100%' },
  heading: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
