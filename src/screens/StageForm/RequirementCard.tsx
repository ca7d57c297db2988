import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/form/Field';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

interface RequirementCardProps {
  title: string;
  completedCount: number;
  requiredCount: number;
  errorMessage?: string;
  children: ReactNode;
}

function ProgressPill({
  completedCount,
  requiredCount,
  errorMessage,
}: Omit<RequirementCardProps, 'title' | 'children'>) {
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

export function RequirementCard({ title, children, ...progress }: RequirementCardProps) {
  return (
    <Card role="group" aria-label={title} hasError={Boolean(progress.errorMessage)}>
      <SplitRow>
        <Text variant="bodyStrong">{title}</Text>
        <ProgressPill {...progress} />
      </SplitRow>
      <FieldError message={progress.errorMessage} />
      {children}
    </Card>
  );
}
