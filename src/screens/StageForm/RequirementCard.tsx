import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../components/form/Field';
import { type FocusRef, useErrorFocus } from '../../components/form/useErrorFocus';
import { Card } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

interface RequirementProgress {
  completedCount: number;
  requiredCount: number;
  errorMessage?: string;
}

interface RequirementCardProps extends RequirementProgress {
  title: string;
  focusRef: FocusRef;
  children: ReactNode;
}

function ProgressPill({ completedCount, requiredCount, errorMessage }: RequirementProgress) {
  const { t } = useTranslation();
  if (completedCount < requiredCount) {
    const label =
      requiredCount === 1
        ? t('stages.required')
        : t('stages.progress', { done: completedCount, total: requiredCount });
    return <Pill tone={errorMessage ? 'danger' : 'neutral'} label={label} />;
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
      <Row gap="sm">
        <Column fill>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
        </Column>
        <ProgressPill {...progress} />
      </Row>
      <FieldError ref={errorRef} message={progress.errorMessage} />
      {children}
    </Card>
  );
}
