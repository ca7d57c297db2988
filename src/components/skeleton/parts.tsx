import { Fragment, type ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { type ColorName, radii, sizes, spacing, useTheme } from '../../theme';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Stack';

const LINE_HEIGHT = 14;

interface BlockProps {
  /** Without a width, the block shares a row equally with its siblings. */
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
  color?: ColorName;
}

export function Block({ width, height = LINE_HEIGHT, radius = 'round', color = 'muted' }: BlockProps) {
  const { colors } = useTheme();
  const flex = width === undefined ? 1 : undefined;
  return (
    <View style={{ flex, width, height, borderRadius: radii[radius], backgroundColor: colors[color] }} />
  );
}

export function Repeat({ count, children }: { count: number; children: ReactNode }) {
  return Array.from({ length: count }, (_, index) => <Fragment key={index}>{children}</Fragment>);
}

export function TextLines({ color }: Pick<BlockProps, 'color'>) {
  return (
    <Column fill gap="md">
      <Block width="70%" color={color} />
      <Block width="50%" color={color} />
    </Column>
  );
}

/** Renders a title and a subtitle after an avatar or a photo. */
export function Heading({
  size = sizes.touchTarget,
  radius,
  color,
}: Pick<BlockProps, 'radius' | 'color'> & { size?: number }) {
  return (
    <Row gap="md">
      <Block width={size} height={size} radius={radius} color={color} />
      <TextLines color={color} />
    </Row>
  );
}

export function SectionHeading() {
  return (
    <Row style={{ marginVertical: spacing.xs }}>
      <Block width="35%" height={20} color="border" />
    </Row>
  );
}

export function RowsCard({ rowCount, markerSize = 36 }: { rowCount: number; markerSize?: number }) {
  return (
    <Card>
      <Heading size={markerSize} />
      <Repeat count={rowCount - 1}>
        <Divider />
        <Heading size={markerSize} />
      </Repeat>
    </Card>
  );
}

export function SummaryCard() {
  return (
    <Card>
      <Row gap="md">
        <TextLines />
        <Block width="35%" height={24} radius="tile" />
      </Row>
      <Divider />
      <Block width="60%" />
    </Card>
  );
}

/** Renders a titled card with a bar for each line of a chart or table. */
export function BarsCard({ barCount }: { barCount: number }) {
  return (
    <Card>
      <Block width="50%" height={18} />
      <Repeat count={barCount}>
        <Row gap="md">
          <Block width="25%" />
          <Block />
        </Row>
      </Repeat>
    </Card>
  );
}

/** Renders a row of tiles or buttons on a header's gradient. */
export function HeaderTiles({ count, height }: { count: number; height: number }) {
  return (
    <Row gap="sm">
      <Repeat count={count}>
        <Block height={height} radius="control" color="gradientOverlay" />
      </Repeat>
    </Row>
  );
}
