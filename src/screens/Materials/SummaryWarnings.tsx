import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui/Notice';
import type { MaterialSummary } from '../../services/generated/api';
import { formatGrams } from '../../utils/grams';
import { formatMaterialWeights } from '../../utils/materialEntries';

/** Renders a notice wherever more went out than came in. It cannot be dismissed. */
export function SummaryWarnings({
  summary: { materials, overdrawnMaterials, unaccountedGrams },
}: {
  summary: MaterialSummary;
}) {
  const { t } = useTranslation();
  const overdrawnWeights = materials
    .filter(({ material }) => overdrawnMaterials.includes(material))
    .map(({ material, closingGrams }) => ({ material, weightGrams: closingGrams }));
  return (
    <>
      {unaccountedGrams < 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t('materials.warnings.overRecovered')}
          message={t('materials.warnings.overRecoveredDetail', { weight: formatGrams(-unaccountedGrams) })}
        />
      )}
      {overdrawnWeights.length > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={t('materials.warnings.overdrawn')}
          message={formatMaterialWeights(overdrawnWeights)}
        />
      )}
    </>
  );
}
