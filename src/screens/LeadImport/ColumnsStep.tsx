import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnMatchRow, getColumnName } from './ColumnMatchRow';
import { StepScreen } from './StepScreen';
import { Field } from '../../components/form/Field';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useToast } from '../../hooks/useToast';
import type { ColumnMatch, ImportField, ImportPreview } from '../../services/generated/api';
import { zImportField } from '../../services/generated/zod.gen';
import { formatCount } from '../../utils/formatting';

interface ColumnsStepProps {
  fileName: string;
  preview: ImportPreview;
  initialIsMonthFirst: boolean;
  isBusy: boolean;
  onSelectSheet(sheetIndex: number): void;
  onConfirm(matches: ColumnMatch[], isMonthFirst: boolean): void;
}

export function ColumnsStep({
  fileName,
  preview,
  initialIsMonthFirst,
  isBusy,
  onSelectSheet,
  onConfirm,
}: ColumnsStepProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { columns, multiColumnFields, requiredFields, rowCount, sheetNames } = preview;
  const [matches, setMatches] = useState(preview.matches);
  const [isMonthFirst, setIsMonthFirst] = useState(initialIsMonthFirst);
  const getColumnIndexes = (field: ImportField) =>
    matches.filter(match => match.field === field).map(match => match.columnIndex);
  const unusedColumns = columns.filter(({ index }) => !matches.some(match => match.columnIndex === index));

  function changeMatches(field: ImportField, columnIndexes: number[]): void {
    const otherMatches = matches.filter(
      match => match.field !== field && !columnIndexes.includes(match.columnIndex),
    );
    setMatches([...otherMatches, ...columnIndexes.map(columnIndex => ({ field, columnIndex }))]);
  }

  function confirmMatches(): void {
    const missingField = requiredFields.find(field => getColumnIndexes(field).length === 0);
    if (rowCount === 0) {
      showToast({ type: 'error', text: t('leadImport.columns.emptyMessage') });
    } else if (missingField) {
      const field = t(`leadImport.fields.${missingField}`);
      showToast({ type: 'error', text: t('leadImport.columns.required', { field }) });
    } else {
      onConfirm(matches, isMonthFirst);
    }
  }

  return (
    <StepScreen step="columns" action={{ label: t('leadImport.continue'), isBusy, onPress: confirmMatches }}>
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<IconCircle icon="document-text-outline" />}
            title={fileName}
            subtitle={t('leadImport.columns.rowCount', formatCount(rowCount))}
          />
        </ListCard>
        {sheetNames.length > 1 && (
          <Field label={t('leadImport.columns.sheet')}>
            <ChipGroup
              label={t('leadImport.columns.sheet')}
              options={sheetNames.map((label, value) => ({ label, value }))}
              value={preview.sheetIndex}
              onChange={sheetIndex =>
                !isBusy && sheetIndex !== preview.sheetIndex && onSelectSheet(sheetIndex)
              }
            />
          </Field>
        )}
        {rowCount === 0 ? (
          <Notice
            tone="warning"
            icon="warning"
            title={t('leadImport.columns.emptyTitle')}
            message={t('leadImport.columns.emptyMessage')}
          />
        ) : (
          <>
            <SectionTitle title={t('leadImport.columns.title')} />
            {unusedColumns.length > 0 && (
              <Notice
                tone="info"
                icon="information-circle"
                title={t('leadImport.columns.unused')}
                message={unusedColumns.map(getColumnName).join(', ')}
              />
            )}
            <ListCard>
              {zImportField.options.map(field => (
                <ColumnMatchRow
                  key={field}
                  field={field}
                  columns={columns}
                  columnIndexes={getColumnIndexes(field)}
                  isRequired={requiredFields.includes(field)}
                  allowsSeveralColumns={multiColumnFields.includes(field)}
                  onChange={columnIndexes => changeMatches(field, columnIndexes)}
                />
              ))}
            </ListCard>
            {getColumnIndexes('inquiry_date').length > 0 && (
              <ListCard>
                <SwitchRow
                  title={t('leadImport.columns.monthFirst')}
                  subtitle={t(`leadImport.columns.${isMonthFirst ? 'monthFirstExample' : 'dayFirstExample'}`)}
                  value={isMonthFirst}
                  onChange={setIsMonthFirst}
                />
              </ListCard>
            )}
          </>
        )}
      </ScrollBody>
    </StepScreen>
  );
}
