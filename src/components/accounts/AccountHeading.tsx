import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../services/generated/api';
import { getHeaderNameVariant } from '../../theme/typography';
import { formatJob } from '../../utils/formatJob';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** Renders a user's name and job, for use on the gradient. */
export function AccountHeading({ user }: { user: Pick<UserSummary, 'name' | 'role' | 'department'> }) {
  const { t } = useTranslation();
  return (
    <Column>
      <Text role="heading" variant={getHeaderNameVariant(user.name)} color="onGradient" numberOfLines={3}>
        {user.name}
      </Text>
      <Text variant="small" color="onGradientMuted">
        {formatJob(user, t)}
      </Text>
    </Column>
  );
}
