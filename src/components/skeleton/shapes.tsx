import type { ReactElement } from 'react';

import {
  BarsCard,
  Block,
  HeaderTiles,
  Heading,
  Repeat,
  RowsCard,
  SectionHeading,
  SummaryCard,
  TextLines,
} from './parts';
import { sizes } from '../../theme';
import { Card, Divider } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { TIMELINE_MARKER_SIZE } from '../ui/Timeline';

const record = (
  <>
    <SummaryCard />
    <SectionHeading />
    <RowsCard rowCount={3} markerSize={TIMELINE_MARKER_SIZE} />
  </>
);

/** The placeholders of each kind of content. */
export const BODY_SHAPES = {
  cards: (
    <Repeat count={5}>
      <Card>
        <Heading />
        <Divider />
        <Block width="40%" height={22} radius="tile" />
      </Card>
    </Repeat>
  ),
  rowCards: (
    <Repeat count={7}>
      <RowsCard rowCount={1} />
    </Repeat>
  ),
  vehicleCards: (
    <Repeat count={5}>
      <Card>
        <Heading size={56} radius="tile" />
        <Block width="100%" height={6} />
        <Block width="40%" />
      </Card>
    </Repeat>
  ),
  rows: <RowsCard rowCount={6} />,
  options: <RowsCard rowCount={2} />,
  form: (
    <Repeat count={5}>
      <Column gap="sm">
        <Block width="30%" color="border" />
        <Block width="100%" height={sizes.control} radius="control" color="border" />
      </Column>
    </Repeat>
  ),
  checklist: (
    <>
      <SummaryCard />
      <Repeat count={2}>
        <Card>
          <Block width="50%" height={18} />
          <Row gap="sm">
            <Repeat count={4}>
              <Block height={68} radius="tile" />
            </Repeat>
          </Row>
        </Card>
      </Repeat>
    </>
  ),
  sections: (
    <Repeat count={2}>
      <SectionHeading />
      <RowsCard rowCount={3} />
    </Repeat>
  ),
  record,
  customer: record,
  vehicle: (
    <>
      <BarsCard barCount={3} />
      <RowsCard rowCount={5} markerSize={TIMELINE_MARKER_SIZE} />
    </>
  ),
  account: (
    <Repeat count={2}>
      <SectionHeading />
      <RowsCard rowCount={2} />
    </Repeat>
  ),
  board: (
    <>
      <SectionHeading />
      <Repeat count={2}>
        <Card>
          <Heading />
          <Divider />
          <Repeat count={3}>
            <Row gap="md">
              <Block width={sizes.touchTarget} />
              <Block height={sizes.touchTarget} radius="tile" />
            </Row>
          </Repeat>
        </Card>
      </Repeat>
    </>
  ),
  charts: (
    <Repeat count={2}>
      <BarsCard barCount={4} />
    </Repeat>
  ),
  dashboard: (
    <>
      <Repeat count={2}>
        <Row gap="md">
          <Repeat count={2}>
            <Column fill>
              <Card>
                <Block width="45%" height={26} radius="tile" />
                <Block width="75%" />
              </Card>
            </Column>
          </Repeat>
        </Row>
      </Repeat>
      <Card>
        <Block width="50%" height={18} />
        <Block width="100%" height={120} radius="tile" />
      </Card>
      <BarsCard barCount={4} />
    </>
  ),
} satisfies Record<string, ReactElement>;

export type SkeletonShape = keyof typeof BODY_SHAPES;

const nameLines = (
  <Row style={{ height: sizes.control }}>
    <TextLines color="gradientOverlay" />
  </Row>
);

/** The placeholders of the screens whose header shows the record. */
export const HEADER_SHAPES: Partial<Record<SkeletonShape, ReactElement>> = {
  customer: (
    <>
      {nameLines}
      <HeaderTiles count={3} height={sizes.touchTarget} />
    </>
  ),
  vehicle: <Heading size={76} radius="tile" color="gradientOverlay" />,
  account: nameLines,
};
