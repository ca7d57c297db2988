import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewProps } from 'react-native';

import { GradientFill } from '../components/ui/GradientFill';
import { Icon, type IconName } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useTabBarInset } from '../hooks/useBottomInset';
import { createStylesHook, radii, shadows, sizes, spacing } from '../theme';
import type { TabParamList } from '../types/navigation';

type TabName = keyof TabParamList;

const TAB_ICONS = {
  Home: 'home',
  Leads: 'people',
  Vehicles: 'car',
  Tasks: 'checkbox',
  Dashboard: 'stats-chart',
  More: 'grid',
} as const satisfies Record<TabName, IconName>;

// iOS has no trait for the "tab" role. VoiceOver reads the children of a "tabbar" as tabs.
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface TabItemProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function TabItem({ name, isSelected, onPress }: TabItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable role="tab" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={styles.indicator}>
        {isSelected && <GradientFill />}
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={isSelected ? 'onGradient' : 'neutral'}
        />
      </View>
      {/* Six labels share the width of a small phone, so they cannot grow with the font scale. */}
      <Text
        variant="captionStrong"
        color={isSelected ? 'primary' : 'neutral'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const height = useTabBarInset();
  return (
    <View style={[styles.container, { height }]}>
      <View style={styles.contentMask} />
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabItem
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.md },
  // The mask hides the content that would otherwise scroll through the gap below the bar.
  contentMask: {
    position: 'absolute',
    top: radii.card,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: {
    width: sizes.touchTarget,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
}));
