import { useTranslation } from 'react-i18next';

import { useOpenList } from '../../hooks/useOpenList';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { Home } from '../../services/generated/api';
import type { HomeSectionName } from '../../types/navigation';

/** Returns a section's title, and the navigation to its full list. */
export function useSectionLink(home: Home, section: HomeSectionName) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const openList = useOpenList();
  const titleKey = `home.titles.${section === 'vehicles' ? home.vehicleQueue : section}` as const;

  function openSection(): void {
    if (section === 'tasks') {
      openList('Tasks', { view: 'mine' });
    } else {
      navigation.navigate('HomeSection', { section, titleKey });
    }
  }

  return { title: t(titleKey), openSection };
}
