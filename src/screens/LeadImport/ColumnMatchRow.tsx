import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow, SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { i18n } from '../../i18n';
import type { ImportColumn, ImportField } from '../../services/generated/api';
import { joinDetails } from '../../utils/formatting';

const STATUS_ICONS = {
  matched: { icon: 'checkmark', tone: 'success' },
  chooseColumn: { icon: 'alert', tone: 'danger' },
  notImported: { icon: 'remove', tone: 'neutral' },
} as const;

export function getColumnName({ header, letter }: ImportColumn): string {
  return header || i18n.t('leadImport.columns.column', { letter });
}

interface ColumnMatchRowProps {
  field: ImportField;
  columns: ImportColumn[];
  columnIndex?: number;
  isRequired: boolean;
  onChange(columnIndex: number | null): void;
}

export function ColumnMatchRow({ field, columns, columnIndex, isRequired, onChange }: ColumnMatchRowProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const fieldName = t(`leadImport.fields.${field}`);
  const pickerTitle = t('leadImport.columns.pickerTitle', { field: fieldName });
  const matchedColumn = columns.find(column => column.index === columnIndex);
  const unmatchedStatus = isRequired ? 'chooseColumn' : 'notImported';

  function selectColumn(index: number | null): void {
    setIsPickerOpen(false);
    onChange(index);
  }

  return (
    <>
      <ListRow
        leading={<IconCircle size={32} {...STATUS_ICONS[matchedColumn ? 'matched' : unmatchedStatus]} />}
        title={fieldName}
        subtitle={
          matchedColumn
            ? joinDetails(getColumnName(matchedColumn), matchedColumn.sampleValue)
            : t(`leadImport.columns.${unmatchedStatus}`)
        }
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title={pickerTitle} onClose={() => setIsPickerOpen(false)}>
          <View role="radiogroup" aria-label={pickerTitle}>
            {!isRequired && (
              <SelectableRow
                title={t('leadImport.columns.skipField')}
                isSelected={!matchedColumn}
                onPress={() => selectColumn(null)}
              />
            )}
            {columns.map(column => (
              <SelectableRow
                key={column.index}
                title={getColumnName(column)}
                subtitle={column.sampleValue}
                isSelected={column === matchedColumn}
                onPress={() => selectColumn(column.index)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
