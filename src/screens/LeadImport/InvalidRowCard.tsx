import { useTranslation } from 'react-i18next';

import { RowHeading } from './RowCard';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { i18n } from '../../i18n';
import type { CellError, InvalidRow } from '../../services/generated/api';

const MAX_QUOTED_LENGTH = 40;

export function describeCellError({ field, code, value }: CellError): string {
  return i18n.t(`leadImport.rows.errors.${code}`, {
    field: i18n.t(`leadImport.fields.${field}`),
    value: value.slice(0, MAX_QUOTED_LENGTH),
  });
}

export function InvalidRowCard({ row, onFix }: { row: InvalidRow; onFix(): void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <RowHeading row={row} />
      {row.errors.map(error => (
        <IconLabel key={error.field} icon="alert-circle" color="danger" label={describeCellError(error)} />
      ))}
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('leadImport.correction.title', { rowNumber: row.rowNumber })}
        onPress={onFix}
      />
    </Card>
  );
}
