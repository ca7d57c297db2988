import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DefinitionChips } from './DefinitionChips';
import { ReportContent } from './ReportContent';
import { useReportExport } from './useReportExport';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { SaveReportSheet } from '../../components/reports/SaveReportSheet';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGetReportResultQuery } from '../../services/reportsApi';
import { sizes, useTheme } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';
import { buildDefaultName, isSameDefinition } from '../../utils/reportDefinitions';

export function ReportResultScreen({ navigation, route }: StackScreenProps<'ReportResult'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { definition, savedReport } = route.params;
  const name = savedReport?.name ?? buildDefaultName(definition);
  const resultQuery = useGetReportResultQuery(definition);
  const result = resultQuery.currentData;
  const { exportReport, isExporting } = useReportExport(definition, name);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  const hasUnsavedChanges = savedReport !== undefined && !isSameDefinition(savedReport, definition);
  const isSaved = savedReport !== undefined && !hasUnsavedChanges;
  const discardGuard = useDiscardGuard(hasUnsavedChanges);

  const openBuilder = () => navigation.navigate('ReportBuilder', route.params);

  const exportAction = isExporting ? (
    <ActivityIndicator
      aria-label={t('reports.result.exporting')}
      color={colors.onGradient}
      style={styles.spinner}
    />
  ) : (
    <IconButton icon="share-outline" label={t('reports.result.export')} onPress={exportReport} />
  );

  return (
    <Screen
      title={name}
      // A saved report has Export in the footer.
      headerActions={!isSaved && exportAction}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            icon="options-outline"
            label={t('common.edit')}
            onPress={openBuilder}
          />
          {isSaved ? (
            <Button
              fill
              icon="share-outline"
              label={t('reports.result.exportShort')}
              isBusy={isExporting}
              onPress={exportReport}
            />
          ) : (
            <Button
              fill
              icon="bookmark"
              label={savedReport ? t('common.saveChanges') : t('reports.save.title')}
              onPress={() => setIsSaveSheetOpen(true)}
            />
          )}
        </>
      }
    >
      <ScrollBody query={result && resultQuery}>
        <DefinitionChips definition={definition} result={result} onPress={openBuilder} />
        {result ? (
          <ReportContent definition={definition} result={result} />
        ) : (
          <QueryFallback query={resultQuery} errorTitle={t('reports.result.errorTitle')} skeleton="charts" />
        )}
      </ScrollBody>
      {isSaveSheetOpen && (
        <SaveReportSheet
          title={t('reports.save.title')}
          initialName={name}
          definition={definition}
          reportId={savedReport?.id}
          canSaveCopy={savedReport !== undefined}
          onSaved={report => navigation.setParams({ savedReport: report })}
          onClose={() => setIsSaveSheetOpen(false)}
        />
      )}
      {discardGuard.isConfirming && (
        <DiscardSheet onDiscard={discardGuard.confirmDiscard} onKeepEditing={discardGuard.cancelDiscard} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
