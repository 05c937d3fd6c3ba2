import type { ReactNode } from 'react';

import { Column, Skeleton, SkeletonBlock } from '../../../components';
import { sizes } from '../../../theme';

const BUBBLE_WIDTHS = ['70%', '55%', '80%', '45%'] as const;

export function ChatSkeleton(): ReactNode {
  return (
    <Skeleton>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
          <SkeletonBlock width={width} height={sizes.header} />
        </Column>
      ))}
    </Skeleton>
  );
}
