import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IMPORT_STEPS, type ImportStep } from './useLeadImport';
import { Screen } from '../../components/layout/Screen';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, radii } from '../../theme';

interface StepScreenProps {
  step: ImportStep;
  action: ButtonProps;
  children: ReactNode;
}

export function StepScreen({ step, action, children }: StepScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = IMPORT_STEPS.indexOf(step);
  const progressText = t('leadImport.progress', {
    stepNumber: stepIndex + 1,
    stepCount: IMPORT_STEPS.length,
    name: t(`leadImport.steps.${step}`),
  });
  useAnnouncement(progressText);
  return (
    <Screen
      title={t('leadImport.title')}
      headerContent={
        <Column gap="sm">
          <Text variant="smallStrong" color="onGradient">
            {progressText}
          </Text>
          <Row gap="xs">
            {IMPORT_STEPS.map((name, index) => (
              <View key={name} style={[styles.segment, index > stepIndex && styles.remainingSegment]} />
            ))}
          </Row>
        </Column>
      }
      footer={<Button fill {...action} />}
    >
      {children}
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: radii.round, backgroundColor: colors.gold },
  remainingSegment: { backgroundColor: colors.onGradient, opacity: 0.25 },
}));
