import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Home } from '../../services/generated/api';
import type { HomeSectionName, TabScreenProps } from '../../types/navigation';

/** Returns a section's title, and the navigation to its full list. */
export function useSectionLink(home: Home, section: HomeSectionName) {
  const { t } = useTranslation();
  const navigation = useNavigation<TabScreenProps<'Home'>['navigation']>();
  const titleKey = `home.titles.${section === 'vehicles' ? home.vehicleQueue : section}` as const;

  function openSection(): void {
    if (section === 'tasks' || section === 'teamTasks') {
      navigation.navigate('Tasks', { view: section === 'tasks' ? 'mine' : 'team' });
    } else {
      navigation.navigate('HomeSection', { section, titleKey });
    }
  }

  return { title: t(titleKey), openSection };
}
