import { StyleSheet } from 'react-native';

import { NumberPlate } from './NumberPlate';
import { formatVehicleDescription } from '../utils/formatting';
import { Card } from './ui/Card';
import { Column, SplitRow } from './ui/Stack';
import { Text } from './ui/Text';
import type { LeadSubject } from '../services/generated/api';
import { translateTextCodes } from '../utils/translateTextCodes';

interface PlateRowProps {
  title: string;
  subtitle: string;
  registrationNumber: string | null;
}

export function PlateRow({ title, subtitle, registrationNumber }: PlateRowProps) {
  return (
    <SplitRow>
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
        title={translateTextCodes(subject.customerName)}
        subtitle={formatVehicleDescription(subject)}
        registrationNumber={subject.registrationNumber}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
