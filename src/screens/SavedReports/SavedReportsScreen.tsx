import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteReportSheet } from './DeleteReportSheet';
import { SavedReportCard } from './SavedReportCard';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SaveReportSheet } from '../../components/reports/SaveReportSheet';
import { FloatingAddButton } from '../../components/ui/FloatingAddButton';
import { MenuSheet } from '../../components/ui/MenuSheet';
import type { SavedReportDetail } from '../../services/generated/api';
import { useListSavedReportPagesInfiniteQuery } from '../../services/reportsApi';
import type { StackScreenProps } from '../../types/navigation';
import { normalizeDefinition } from '../../utils/reportDefinitions';

export function SavedReportsScreen({ navigation }: StackScreenProps<'SavedReports'>) {
  const { t } = useTranslation();
  const reportsQuery = useListSavedReportPagesInfiniteQuery();
  const [menuReport, setMenuReport] = useState<SavedReportDetail | null>(null);
  const [reportToRename, setReportToRename] = useState<SavedReportDetail | null>(null);
  const [reportToDelete, setReportToDelete] = useState<SavedReportDetail | null>(null);
  const hasNoReports = reportsQuery.currentData?.pages[0]?.items.length === 0;

  const openNewReport = () => navigation.navigate('ReportBuilder');

  function openReport(screen: 'ReportBuilder' | 'ReportResult', savedReport: SavedReportDetail): void {
    navigation.navigate(screen, { definition: normalizeDefinition(savedReport), savedReport });
  }

  return (
    <Screen title={t('reports.list.title')}>
      <PagedList
        query={reportsQuery}
        renderItem={report => (
          <SavedReportCard
            report={report}
            onPress={() => openReport('ReportResult', report)}
            onOpenMenu={() => setMenuReport(report)}
          />
        )}
        emptyState={{
          icon: 'document-text-outline',
          title: t('reports.list.emptyTitle'),
          message: t('reports.list.emptyMessage'),
          action: { label: t('reports.list.add'), icon: 'add', onPress: openNewReport },
        }}
        errorTitle={t('reports.list.errorTitle')}
      />
      {!hasNoReports && <FloatingAddButton label={t('reports.list.add')} onPress={openNewReport} />}
      {menuReport && (
        <MenuSheet
          title={menuReport.name}
          items={[
            {
              icon: 'options-outline',
              title: t('common.edit'),
              onPress: () => openReport('ReportBuilder', menuReport),
            },
            {
              icon: 'create-outline',
              title: t('reports.list.rename'),
              onPress: () => setReportToRename(menuReport),
            },
            {
              icon: 'trash-outline',
              tone: 'danger',
              title: t('common.delete'),
              onPress: () => setReportToDelete(menuReport),
            },
          ]}
          onClose={() => setMenuReport(null)}
        />
      )}
      {reportToRename && (
        <SaveReportSheet
          autoFocus
          title={t('reports.list.renameTitle')}
          initialName={reportToRename.name}
          definition={normalizeDefinition(reportToRename)}
          reportId={reportToRename.id}
          onClose={() => setReportToRename(null)}
        />
      )}
      {reportToDelete && (
        <DeleteReportSheet report={reportToDelete} onClose={() => setReportToDelete(null)} />
      )}
    </Screen>
  );
}
