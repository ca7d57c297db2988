import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow, SelectableRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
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
  /** In the order in which the cells are joined. */
  columnIndexes: number[];
  isRequired: boolean;
  allowsSeveralColumns: boolean;
  onChange(columnIndexes: number[]): void;
}

export function ColumnMatchRow({
  field,
  columns,
  columnIndexes,
  isRequired,
  allowsSeveralColumns,
  onChange,
}: ColumnMatchRowProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = () => setIsPickerOpen(false);
  const fieldName = t(`leadImport.fields.${field}`);
  const pickerTitle = t(`leadImport.columns.${allowsSeveralColumns ? 'multiPickerTitle' : 'pickerTitle'}`, {
    field: fieldName,
  });
  const matchedColumns = columnIndexes.flatMap(index => columns.filter(column => column.index === index));
  const isMatched = matchedColumns.length > 0;
  const unmatchedStatus = isRequired ? 'chooseColumn' : 'notImported';

  function selectColumns(indexes: number[]): void {
    closePicker();
    onChange(indexes);
  }

  function toggleColumn(index: number): void {
    onChange(
      columnIndexes.includes(index)
        ? columnIndexes.filter(other => other !== index)
        : [...columnIndexes, index],
    );
  }

  return (
    <>
      <ListRow
        leading={<IconCircle size={32} {...STATUS_ICONS[isMatched ? 'matched' : unmatchedStatus]} />}
        title={fieldName}
        subtitle={
          isMatched
            ? joinDetails(
                matchedColumns.map(getColumnName).join(' + '),
                matchedColumns.length === 1 && matchedColumns[0]?.sampleValue,
              )
            : t(`leadImport.columns.${unmatchedStatus}`)
        }
        trailing={<Icon name="chevron-down" size={18} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title={pickerTitle}
          footer={allowsSeveralColumns && <Button label={t('common.done')} onPress={closePicker} />}
          onClose={closePicker}
        >
          {allowsSeveralColumns && (
            <Text variant="small" color="neutral">
              {t(`leadImport.columns.${field === 'phone' ? 'phonesHint' : 'joinHint'}`)}
            </Text>
          )}
          <View role={allowsSeveralColumns ? 'group' : 'radiogroup'} aria-label={pickerTitle}>
            {!allowsSeveralColumns && (
              <SelectableRow
                title={t('leadImport.columns.skipField')}
                isSelected={!isMatched}
                onPress={() => selectColumns([])}
              />
            )}
            {columns.map(column => (
              <SelectableRow
                key={column.index}
                role={allowsSeveralColumns ? 'checkbox' : 'radio'}
                title={getColumnName(column)}
                subtitle={column.sampleValue}
                isSelected={columnIndexes.includes(column.index)}
                onPress={() =>
                  allowsSeveralColumns ? toggleColumn(column.index) : selectColumns([column.index])
                }
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
