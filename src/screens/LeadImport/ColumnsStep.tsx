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
import { useToast } from '../../hooks/useToast';
import type { ColumnMatch, ImportField, ImportPreview } from '../../services/generated/api';
import { zImportField } from '../../services/generated/zod.gen';
import { formatNumber } from '../../utils/formatting';

interface ColumnsStepProps {
  fileName: string;
  preview: ImportPreview;
  isBusy: boolean;
  onSelectSheet(sheetIndex: number): void;
  onConfirm(matches: ColumnMatch[]): void;
}

export function ColumnsStep({ fileName, preview, isBusy, onSelectSheet, onConfirm }: ColumnsStepProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { columns, requiredFields, rowCount, sheetNames } = preview;
  const [matches, setMatches] = useState(preview.matches);
  const findMatch = (field: ImportField) => matches.find(match => match.field === field);
  const unusedColumns = columns.filter(({ index }) => !matches.some(match => match.columnIndex === index));

  function changeMatch(field: ImportField, columnIndex: number | null): void {
    const otherMatches = matches.filter(match => match.field !== field && match.columnIndex !== columnIndex);
    setMatches(columnIndex === null ? otherMatches : [...otherMatches, { field, columnIndex }]);
  }

  function confirmMatches(): void {
    const missingField = requiredFields.find(field => !findMatch(field));
    if (rowCount === 0) {
      showToast({ type: 'error', text: t('leadImport.columns.emptyMessage') });
    } else if (missingField) {
      const field = t(`leadImport.fields.${missingField}`);
      showToast({ type: 'error', text: t('leadImport.columns.required', { field }) });
    } else {
      onConfirm(matches);
    }
  }

  return (
    <StepScreen step="columns" action={{ label: t('leadImport.continue'), isBusy, onPress: confirmMatches }}>
      <ScrollBody>
        <ListCard>
          <ListRow
            leading={<IconCircle icon="document-text-outline" />}
            title={fileName}
            subtitle={t('leadImport.columns.rowCount', {
              count: rowCount,
              formattedCount: formatNumber(rowCount),
            })}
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
                  columnIndex={findMatch(field)?.columnIndex}
                  isRequired={requiredFields.includes(field)}
                  onChange={columnIndex => changeMatch(field, columnIndex)}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollBody>
    </StepScreen>
  );
}
