import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { MenuRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useOpenList } from '../../hooks/useOpenList';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Home } from '../../services/generated/api';
import type { Tone } from '../../theme';
import { formatNumber } from '../../utils/formatting';

interface AttentionItem {
  icon: IconName;
  titleKey: ParseKeys;
  tone: Tone;
  count: number;
  onPress(): void;
}

/** Returns the kinds of work that a manager should look into. Other roles have none. */
export function useAttentionItems(home: Home | undefined): AttentionItem[] {
  const navigation = useStackNavigation();
  const openList = useOpenList();
  if (!home?.dayFigures) {
    return [];
  }
  const { dayFigures, pickupProgress, counts } = home;
  const items: AttentionItem[] = [
    {
      icon: 'car-outline',
      titleKey: 'home.attention.overdueVehicles',
      tone: 'danger',
      count: dayFigures.overdueVehicleCount,
      onPress: () => openList('Vehicles', { filter: 'overdue' }),
    },
    {
      icon: 'calendar-outline',
      titleKey: 'home.titles.unbooked',
      tone: 'warning',
      count: pickupProgress?.unbooked ?? 0,
      onPress: () => navigation.navigate('PickupBoard', { showsUnbooked: true }),
    },
    {
      icon: 'hand-left-outline',
      titleKey: 'home.attention.heldVehicles',
      tone: 'warning',
      count: dayFigures.heldVehicleCount,
      onPress: () => openList('Vehicles', { filter: 'held' }),
    },
    {
      icon: 'document-text-outline',
      titleKey: 'compliance.title',
      tone: 'warning',
      count: dayFigures.incompleteVehicleCount,
      onPress: () => navigation.navigate('MissingRecords'),
    },
    {
      icon: 'checkbox-outline',
      titleKey: 'home.attention.teamTasks',
      tone: 'danger',
      count: counts.teamTasks,
      onPress: () =>
        navigation.navigate('HomeSection', { section: 'teamTasks', titleKey: 'home.titles.teamTasks' }),
    },
  ];
  return items.filter(({ count }) => count > 0);
}

export function AttentionSection({ items }: { items: AttentionItem[] }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('home.attention.title')} />
      <ListCard>
        {items.map(({ icon, titleKey, tone, count, onPress }) => (
          <MenuRow
            key={titleKey}
            icon={icon}
            title={t(titleKey)}
            trailing={<Pill tone={tone} label={formatNumber(count)} />}
            onPress={onPress}
          />
        ))}
      </ListCard>
    </>
  );
}
