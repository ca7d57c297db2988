import { PendingPill } from './PendingPill';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { QueueItem } from '../../redux/sendQueue/types';
import { NumberPlate } from '../NumberPlate';
import { Card, Divider } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row, SplitRow } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders a new lead, task or material entry in its list, until the server has created it. */
export function PendingCard({ item: { id, write, subject, submittedAtMs } }: { item: QueueItem }) {
  const dates = useDateFormatter();
  const navigation = useStackNavigation();

  function openItem(): void {
    if (write.type === 'createLead') {
      navigation.navigate('LeadDetail', { leadId: id });
    } else if (write.type === 'createTask') {
      navigation.navigate('TaskDetail', { taskId: id });
    } else {
      navigation.navigate('SendQueue');
    }
  }

  return (
    <Card onPress={openItem}>
      <Row gap="md">
        <IconCircle icon="cloud-upload-outline" tone="warning" />
        <Column fill>
          <Text variant="bodyStrong" numberOfLines={2}>
            {subject.name}
          </Text>
          <Text variant="small" color="neutral">
            {dates.formatDayAndTime(new Date(submittedAtMs))}
          </Text>
        </Column>
      </Row>
      <Divider />
      <SplitRow>
        <NumberPlate registrationNumber={subject.registrationNumber} />
        <PendingPill />
      </SplitRow>
    </Card>
  );
}
