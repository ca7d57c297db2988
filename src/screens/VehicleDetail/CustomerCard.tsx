import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './styles';
import { SecondPhoneRow } from '../../components/pickups/SecondPhoneRow';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { IconLabel } from '../../components/ui/IconLabel';
import { ListRow, MenuRow } from '../../components/ui/ListRow';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { VehicleDetail } from '../../services/generated/api';

export function CustomerCard({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { subject, customerContact, leadId } = vehicle;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={subject.customerName} size={36} />}
        title={subject.customerName}
        subtitle={customerContact?.formattedPhone}
      />
      {customerContact?.secondPhone ? (
        <SecondPhoneRow
          phone={customerContact.secondPhone}
          formattedPhone={customerContact.formattedSecondPhone}
        />
      ) : null}
      {customerContact?.address ? (
        <View style={styles.address}>
          <IconLabel icon="location-outline" label={customerContact.address} />
        </View>
      ) : null}
      {vehicle.canOpenLead && (
        <MenuRow
          icon="people-outline"
          title={t('vehicles.detail.openLead')}
          onPress={() => navigation.navigate('LeadDetail', { leadId }, { pop: true })}
        />
      )}
    </ListCard>
  );
}
