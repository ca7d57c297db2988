import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import { MenuRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function RecordsSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <SectionTitle title={t('records.title')} />
      <ListCard>
        <MenuRow
          icon="grid-outline"
          title={t('records.register.title')}
          onPress={() => navigation.navigate('VehicleRegister')}
        />
      </ListCard>
    </>
  );
}
