import { StyleSheet } from 'react-native';

import { NumberPlate } from './NumberPlate';
import { formatVehicleDescription } from '../utils/formatting';
import { Card } from './ui/Card';
import { Column, SplitRow } from './ui/Stack';
import { Text } from './ui/Text';
import type { LeadSubject } from '../services/generated/api';
import { spacing } from '../theme';

interface PlateRowProps {
  title: string;
  subtitle: string;
  registrationNumber: string | null;
}

/** Renders a title and a number plate. The plate wraps below the text when both do not fit on one line. */
export function PlateRow({ title, subtitle, registrationNumber }: PlateRowProps) {
  return (
    <SplitRow style={styles.row}>
      <Column style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="neutral">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <NumberPlate registrationNumber={registrationNumber} />
    </SplitRow>
  );
}

/** Tells the user of a form which customer and vehicle it is about. */
export function SubjectCard({ subject }: { subject: LeadSubject }) {
  return (
    <Card>
      <PlateRow
        title={subject.customerName}
        subtitle={formatVehicleDescription(subject)}
        registrationNumber={subject.registrationNumber}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  text: { flexShrink: 1 },
});
