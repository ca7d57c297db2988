import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/form/Field';
import { type FocusRef, useErrorFocus } from '../../components/form/useErrorFocus';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

interface RequirementCardProps {
  title: string;
  completedCount: number;
  requiredCount: number;
  errorMessage?: string;
  focusRef: FocusRef;
  children: ReactNode;
}

function ProgressPill({
  completedCount,
  requiredCount,
  errorMessage,
}: Omit<RequirementCardProps, 'title' | 'focusRef' | 'children'>) {
  const { t } = useTranslation();
  if (completedCount < requiredCount) {
    return (
      <Pill
        tone={errorMessage ? 'danger' : 'neutral'}
        label={t('stages.progress', { done: completedCount, total: requiredCount })}
      />
    );
  }
  return completedCount > 0 ? (
    <Pill tone="success" icon="checkmark" label={t('common.done')} />
  ) : (
    <Pill tone="neutral" label={t('common.optional')} />
  );
}

export function RequirementCard({ title, focusRef, children, ...progress }: RequirementCardProps) {
  const { containerRef, errorRef } = useErrorFocus(focusRef);
  return (
    <Card ref={containerRef} role="group" aria-label={title} hasError={Boolean(progress.errorMessage)}>
      <SplitRow>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <ProgressPill {...progress} />
      </SplitRow>
      <FieldError ref={errorRef} message={progress.errorMessage} />
      {children}
    </Card>
  );
}
