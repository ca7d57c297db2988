import type { ReactNode } from 'react';

import { Card } from '../ui/Card';
import { SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps) {
  return (
    <Card role="group" aria-label={title}>
      <SplitRow>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="neutral">
            {caption}
          </Text>
        ) : null}
      </SplitRow>
      {children}
    </Card>
  );
}
