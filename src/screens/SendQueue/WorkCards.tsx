import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatItemTitle } from './formatItemTitle';
import { PlateRow } from '../../components/SubjectCard';
import { describeFileCounts } from '../../components/sendQueue/describeUnsentWork';
import { Button } from '../../components/ui/Button';
import { Card, Divider } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { getDraftAttachments, type StoredDraft } from '../../redux/sendQueue/drafts';
import type { QueueItem } from '../../redux/sendQueue/types';
import type { WriteSubject } from '../../redux/sendQueue/writeDefinitions';
import { getAttachments } from '../../redux/sendQueue/writeProperties';
import type { Attachment } from '../../services/mediaUpload';
import { joinDetails } from '../../utils/formatting';

interface WorkCardProps {
  icon: ReactNode;
  title: string;
  subject: WriteSubject;
  attachments: Attachment[];
  savedAt: Date;
  children: ReactNode;
}

function WorkCard({ icon, title, subject, attachments, savedAt, children }: WorkCardProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const subtitle = joinDetails(
    attachments.length === 0 && subject.name,
    ...describeFileCounts(attachments, t),
    dates.formatRecentTime(savedAt),
  );
  return (
    <Card role="group" aria-label={title}>
      <Row gap="md">
        {icon}
        <Column fill>
          <PlateRow title={title} subtitle={subtitle} registrationNumber={subject.registrationNumber} />
        </Column>
      </Row>
      <Divider />
      {children}
    </Card>
  );
}

interface ItemCardProps {
  item: QueueItem;
  hasFailed?: boolean;
  children: ReactNode;
}

export function ItemCard({ item, hasFailed, children }: ItemCardProps) {
  const { t } = useTranslation();
  const { write, subject, submittedAtMs } = item;
  return (
    <WorkCard
      icon={
        hasFailed ? (
          <IconCircle icon="alert-circle-outline" tone="danger" />
        ) : (
          <IconCircle icon="cloud-upload-outline" tone="warning" />
        )
      }
      title={formatItemTitle(item, t)}
      subject={subject}
      attachments={getAttachments(write)}
      savedAt={new Date(submittedAtMs)}
    >
      {children}
    </WorkCard>
  );
}

export function DraftCard({
  draft: { vehicleId, stage, mode, subject, values, savedAtMs },
}: {
  draft: StoredDraft;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <WorkCard
      icon={<IconCircle icon="create-outline" tone="info" />}
      title={t(mode === 'advance' ? 'queue.writes.advanceStage' : 'queue.writes.correctStage', {
        stage: t(`stages.names.${stage}`),
      })}
      subject={subject}
      attachments={getDraftAttachments(values)}
      savedAt={new Date(savedAtMs)}
    >
      <Button
        compact
        variant="secondary"
        label={t('queue.drafts.continue')}
        onPress={() => navigation.navigate('StageForm', { vehicleId, stage, mode })}
      />
    </WorkCard>
  );
}
