import { useTranslation } from 'react-i18next';

import type { UserSummary } from '../../services/generated/api';
import { formatJob } from '../../utils/formatJob';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

const MAX_SHORT_NAME_LENGTH = 20;

/** A user's name and job, for use on the gradient. */
export function AccountHeading({ user }: { user: Pick<UserSummary, 'name' | 'role' | 'department'> }) {
  const { t } = useTranslation();
  const nameVariant = user.name.length > MAX_SHORT_NAME_LENGTH ? 'subheading' : 'title';
  return (
    <Column>
      <Text role="heading" variant={nameVariant} color="onGradient" numberOfLines={2}>
        {user.name}
      </Text>
      <Text variant="small" color="onGradientMuted">
        {formatJob(user, t)}
      </Text>
    </Column>
  );
}
