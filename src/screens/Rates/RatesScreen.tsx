import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RateSheet } from './RateSheet';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListCard } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Text } from '../../components/ui/Text';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import type { RateDetail, VehicleCategory } from '../../services/generated/api';
import { zVehicleCategory } from '../../services/generated/zod.gen';
import { useListRatesQuery } from '../../services/pricingApi';
import { joinDetails } from '../../utils/formatting';
import { formatMoney } from '../../utils/money';

const CATEGORY_ICONS: Record<VehicleCategory, IconName> = {
  two_wheeler: 'bicycle-outline',
  three_wheeler: 'triangle-outline',
  car: 'car-outline',
  light_goods: 'cube-outline',
  truck_or_bus: 'bus-outline',
};

function RateRow({ category, rate }: { category: VehicleCategory; rate?: RateDetail }) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <IconRow
        icon={CATEGORY_ICONS[category]}
        title={t(`leads.categories.${category}`)}
        subtitle={rate && joinDetails(dates.formatDay(rate.updatedAt), rate.updaterName)}
        trailing={
          <>
            {rate ? (
              <Text variant="subheading">{formatMoney(rate.paisePerKg)}</Text>
            ) : (
              <Pill tone="neutral" label={t('payments.notSet')} />
            )}
            <Icon name="chevron-forward" size={18} />
          </>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <RateSheet
          category={category}
          paisePerKg={rate?.paisePerKg ?? null}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function RatesScreen() {
  const { t } = useTranslation();
  const ratesQuery = useListRatesQuery();
  const title = t('pricing.rates.title');
  return (
    <QueryScreen title={title} errorTitle={t('pricing.rates.errorTitle')} skeleton="rows" query={ratesQuery}>
      {rates => (
        <Screen title={title}>
          <ScrollBody query={ratesQuery}>
            <ListCard>
              {zVehicleCategory.options.map(category => (
                <RateRow
                  key={category}
                  category={category}
                  rate={rates.find(rate => rate.category === category)}
                />
              ))}
            </ListCard>
            <Text variant="small" color="neutral">
              {t('pricing.rates.intro')}
            </Text>
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
