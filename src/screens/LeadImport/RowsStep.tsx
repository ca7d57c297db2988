import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PreviewRow, RowCard } from './RowCard';
import { StepScreen } from './StepScreen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { FilterBar } from '../../components/ui/FilterBar';
import { StateMessage } from '../../components/ui/StateMessage';
import { Text } from '../../components/ui/Text';
import type { ImportPreview } from '../../services/generated/api';
import { spacing } from '../../theme';
import { formatNumber, joinDetails } from '../../utils/formatting';

const GROUP_NAMES = ['new', 'duplicate', 'invalid'] as const;
type GroupName = (typeof GROUP_NAMES)[number];

interface RowsStepProps {
  preview: ImportPreview;
  onConfirm(): void;
  onPickFile(): void;
}

export function RowsStep({ preview, onConfirm, onPickFile }: RowsStepProps) {
  const { t } = useTranslation();
  const groups: Record<GroupName, { rows: PreviewRow[]; rowCount: number }> = {
    new: { rows: preview.newRows, rowCount: preview.newCount },
    duplicate: { rows: preview.duplicateRows, rowCount: preview.duplicateCount },
    invalid: { rows: preview.invalidRows, rowCount: preview.invalidRows.length },
  };
  const [groupName, setGroupName] = useState(GROUP_NAMES.find(name => groups[name].rowCount > 0) ?? 'new');
  const { rows, rowCount } = groups[groupName];
  const action =
    preview.newCount > 0
      ? { label: t('leadImport.continue'), onPress: onConfirm }
      : { label: t('leadImport.file.chooseAnother'), onPress: onPickFile };

  return (
    <StepScreen step="rows" action={action}>
      <FilterBar
        label={t('leadImport.rows.filter')}
        options={GROUP_NAMES.map(value => ({
          value,
          label: joinDetails(t(`leadImport.rows.groups.${value}`), formatNumber(groups[value].rowCount)),
        }))}
        value={groupName}
        onChange={setGroupName}
      />
      {rowCount === 0 ? (
        <ScrollBody>
          <StateMessage
            icon={groupName === 'new' ? 'file-tray-outline' : 'checkmark-done-outline'}
            title={t(`leadImport.rows.empty.${groupName}.title`)}
            message={t(`leadImport.rows.empty.${groupName}.message`)}
          />
        </ScrollBody>
      ) : (
        <FlashList
          key={groupName}
          data={rows}
          keyExtractor={row => String(row.rowNumber)}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <RowCard row={item} />
            </View>
          )}
          ListHeaderComponent={
            <Text variant="small" color="neutral">
              {t(`leadImport.rows.hints.${groupName}`)}
            </Text>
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
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.sm },
  item: { paddingTop: spacing.md },
  footer: { textAlign: 'center' },
});
