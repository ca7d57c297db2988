import { useTranslation } from 'react-i18next';

import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useProfile } from '../../hooks/useProfile';
import type { TaskView } from '../../services/generated/api';
import { createStylesHook, radii, sizes, spacing } from '../../theme';

interface TaskViewSwitchProps {
  value: TaskView;
  onChange(view: TaskView): void;
}

export function TaskViewSwitch({ value, onChange }: TaskViewSwitchProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canViewTeamTasks } = useProfile().permissions;
  const views: TaskView[] = canViewTeamTasks ? ['mine', 'team', 'delegated'] : ['mine', 'delegated'];
  return (
    <Row role="radiogroup" aria-label={t('tasks.list.view')} style={styles.track}>
      {views.map(view => (
        <Touchable
          key={view}
          role="radio"
          aria-checked={view === value}
          onPress={() => onChange(view)}
          style={[styles.segment, view === value && styles.selectedSegment]}
        >
          <Text variant="smallStrong" color={view === value ? 'onGold' : 'onGradient'}>
            {t(`tasks.views.${view}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { borderRadius: radii.control, backgroundColor: colors.gradientOverlay },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.onGradient },
}));
