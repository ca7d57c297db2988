import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

interface LocationCardProps {
  isPermissionDenied: boolean;
  onOpenSettings(): void;
}

export function LocationCard({ isPermissionDenied, onOpenSettings }: LocationCardProps) {
  const { t } = useTranslation();
  return (
    <Card hasError={isPermissionDenied}>
      <Row gap="md">
        <IconCircle icon="location" tone={isPermissionDenied ? 'danger' : 'info'} />
        <Column fill>
          <Text variant="bodyStrong">
            {t(isPermissionDenied ? 'location.permissionDenied.title' : 'location.title')}
          </Text>
          <Text variant="small" color="neutral">
            {t(isPermissionDenied ? 'location.permissionDenied.message' : 'location.savedOnSubmit')}
          </Text>
        </Column>
      </Row>
      {isPermissionDenied && (
        <Button compact variant="secondary" label={t('common.openSettings')} onPress={onOpenSettings} />
      )}
    </Card>
  );
}
