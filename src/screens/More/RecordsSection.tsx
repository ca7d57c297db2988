import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useProfile } from '../../hooks/useProfile';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function RecordsSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { canImportLeads, canManageSales, canExportRecords, canViewMaterials } = useProfile().permissions;
  if (!canImportLeads && !canExportRecords && !canViewMaterials) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('records.title')} />
      <ListCard>
        {canManageSales && (
          <MenuRow
            icon="pricetags-outline"
            title={t('pricing.rates.title')}
            subtitle={t('pricing.rates.menuSubtitle')}
            onPress={() => navigation.navigate('Rates')}
          />
        )}
        {canImportLeads && (
          <MenuRow
            icon="document-attach-outline"
            title={t('leadImport.title')}
            subtitle={t('leadImport.menuSubtitle')}
            onPress={() => navigation.navigate('LeadImport')}
          />
        )}
        {canViewMaterials && (
          <MenuRow
            icon="scale-outline"
            title={t('materials.title')}
            subtitle={t('materials.description')}
            onPress={() => navigation.navigate('Materials')}
          />
        )}
        {canExportRecords && (
          <MenuRow
            icon="document-text-outline"
            title={t('compliance.title')}
            subtitle={t('compliance.description')}
            onPress={() => navigation.navigate('MissingRecords')}
          />
        )}
        {canExportRecords && (
          <MenuRow
            icon="book-outline"
            title={t('records.register.title')}
            subtitle={t('records.register.description')}
            onPress={() => navigation.navigate('VehicleRegister')}
          />
        )}
      </ListCard>
    </>
  );
}
