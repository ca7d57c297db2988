import { useTranslation } from 'react-i18next';

import { NumberPlate } from '../../components/NumberPlate';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { DuplicateRow, InvalidRow, NewRow } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';

export type PreviewRow = NewRow | DuplicateRow | InvalidRow;

function RowDetails({ row }: { row: PreviewRow }) {
  const { t } = useTranslation();
  if ('errors' in row) {
    return row.errors.map(({ field, code, value }) => (
      <IconLabel
        key={field}
        icon="alert-circle"
        color="danger"
        label={t(`leadImport.rows.errors.${code}`, { field: t(`leadImport.fields.${field}`), value })}
      />
    ));
  }
  return (
    <SplitRow>
      {'reason' in row ? (
        <IconLabel
          icon="copy-outline"
          color="warning"
          label={t(`leadImport.rows.duplicates.${row.reason}`, { earlierRowNumber: row.earlierRowNumber })}
        />
      ) : (
        <IconLabel icon="call-outline" label={row.phone} />
      )}
      <NumberPlate registrationNumber={row.registrationNumber?.toUpperCase() ?? null} />
    </SplitRow>
  );
}

export function RowCard({ row }: { row: PreviewRow }) {
  const { t } = useTranslation();
  const vehicleDetails =
    'phone' in row && joinDetails(row.make, row.model, row.year, row.fuel && t(`leads.fuels.${row.fuel}`));
  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <Text variant="bodyStrong" color={row.customerName ? 'text' : 'neutral'}>
            {row.customerName || t('leadImport.rows.noName')}
          </Text>
          {vehicleDetails ? (
            <Text variant="small" color="neutral">
              {vehicleDetails}
            </Text>
          ) : null}
        </Column>
        <Pill tone="neutral" label={t('leadImport.rows.row', { rowNumber: row.rowNumber })} />
      </Row>
      <RowDetails row={row} />
    </Card>
  );
}
