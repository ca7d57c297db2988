import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CorrectionSheet } from './CorrectionSheet';
import { DuplicateCard } from './DuplicateCard';
import { InvalidRowCard } from './InvalidRowCard';
import { RowCard, RowHeading } from './RowCard';
import { StepScreen } from './StepScreen';
import { UnrecognizedValues } from './UnrecognizedValues';
import type { LeadImport } from './useLeadImport';
import { EarlierAttemptNotice } from '../../components/form/FormActions';
import { Card } from '../../components/ui/Card';
import { FilterBar } from '../../components/ui/FilterBar';
import { Column } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import type {
  DuplicateRow,
  ImportPreview,
  ImportRow,
  InvalidRow,
  ValidRow,
} from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatNumber, joinDetails } from '../../utils/formatting';

type PreviewRow = ValidRow | DuplicateRow | InvalidRow | ImportRow;

const MAIN_GROUP_NAMES = ['new', 'duplicate', 'invalid'] as const;
// These groups are shown only when they have rows.
const SKIPPED_GROUP_NAMES = ['importedBefore', 'won'] as const;
type GroupName = (typeof MAIN_GROUP_NAMES | typeof SKIPPED_GROUP_NAMES)[number];

function groupRows(preview: ImportPreview): Record<GroupName, { rows: PreviewRow[]; rowCount: number }> {
  return {
    new: { rows: preview.newRows, rowCount: preview.newCount },
    duplicate: { rows: preview.duplicateRows, rowCount: preview.duplicateRows.length },
    invalid: { rows: preview.invalidRows, rowCount: preview.invalidRows.length },
    importedBefore: { rows: preview.importedBeforeRows, rowCount: preview.importedBeforeCount },
    won: { rows: preview.wonRows, rowCount: preview.wonRows.length },
  };
}

export function RowsStep({ preview, leadImport }: { preview: ImportPreview; leadImport: LeadImport }) {
  const { t } = useTranslation();
  const groups = groupRows(preview);
  const hasRows = (name: GroupName) => groups[name].rowCount > 0;
  const groupNames = [...MAIN_GROUP_NAMES, ...SKIPPED_GROUP_NAMES.filter(hasRows)];
  const [groupName, setGroupName] = useState(groupNames.find(hasRows) ?? 'new');
  const [correctedRowNumber, setCorrectedRowNumber] = useState<number>();
  const correctedRow = preview.invalidRows.find(row => row.rowNumber === correctedRowNumber);
  const { rows, rowCount } = groups[groupName];
  const mainGroupName = MAIN_GROUP_NAMES.find(name => name === groupName);
  const action =
    leadImport.leadCount > 0
      ? { label: t('leadImport.continue'), onPress: () => leadImport.setStep('owners') }
      : { label: t('leadImport.file.chooseAnother'), onPress: leadImport.pickFile };

  function renderCard(item: PreviewRow) {
    if ('match' in item) {
      return (
        <DuplicateCard
          duplicate={item}
          isImported={leadImport.isDuplicateImported(item)}
          onChange={isImported => leadImport.chooseDuplicate({ rowNumber: item.row.rowNumber, isImported })}
        />
      );
    }
    if ('errors' in item) {
      return <InvalidRowCard row={item} onFix={() => setCorrectedRowNumber(item.rowNumber)} />;
    }
    return 'phones' in item ? (
      <RowCard row={item} />
    ) : (
      <Card>
        <RowHeading row={item} />
      </Card>
    );
  }

  return (
    <StepScreen step="rows" action={action}>
      <FilterBar
        label={t('leadImport.rows.filter')}
        options={groupNames.map(value => ({
          value,
          label: joinDetails(t(`leadImport.rows.groups.${value}`), formatNumber(groups[value].rowCount)),
        }))}
        value={groupName}
        onChange={setGroupName}
      />
      <FlashList
        key={groupName}
        data={rows}
        keyExtractor={item => String(('match' in item ? item.row : item).rowNumber)}
        renderItem={({ item }) => <View style={styles.item}>{renderCard(item)}</View>}
        ListHeaderComponent={
          <Column gap="md">
            {leadImport.hasEarlierAttempt && (
              <EarlierAttemptNotice hint={t('leadImport.rows.earlierAttempt')} />
            )}
            {groupName === 'new' && (
              <UnrecognizedValues
                preview={preview}
                statusChoices={leadImport.options.statusChoices}
                onChooseStatuses={leadImport.chooseStatuses}
              />
            )}
            {rowCount > 0 && (
              <Text variant="small" color="neutral">
                {t(`leadImport.rows.hints.${groupName}`)}
              </Text>
            )}
          </Column>
        }
        ListEmptyComponent={
          mainGroupName && (
            <StateMessage
              compact
              icon={mainGroupName === 'new' ? 'file-tray-outline' : 'checkmark-done-outline'}
              title={t(`leadImport.rows.empty.${mainGroupName}.title`)}
              message={t(`leadImport.rows.empty.${mainGroupName}.message`)}
            />
          )
        }
        ListFooterComponent={
          rowCount > rows.length ? (
            <Text variant="smallStrong" color="neutral" style={[styles.item, styles.footer]}>
              {t('leadImport.rows.unlisted', { formattedCount: formatNumber(rowCount - rows.length) })}
            </Text>
          ) : null
        }
        contentContainerStyle={styles.list}
      />
      {correctedRow && (
        <CorrectionSheet
          key={correctedRow.errors.map(error => error.field).join()}
          row={correctedRow}
          onSave={leadImport.correctRow}
          onClose={() => setCorrectedRowNumber(undefined)}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.sm },
  item: { paddingTop: spacing.md },
  footer: { textAlign: 'center' },
});
