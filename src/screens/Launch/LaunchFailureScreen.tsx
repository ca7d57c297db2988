import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/layout/QueryFallback';
import type { QueryStatus } from '../../components/layout/RefreshFailureNotice';
import { StandaloneScreen } from '../../components/layout/StandaloneScreen';
import { Button } from '../../components/ui/Button';
import { signOut } from '../../redux/authThunks';
import { useAppDispatch } from '../../redux/hooks';

export function LaunchFailureScreen({ query }: { query: QueryStatus }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <StandaloneScreen>
      <QueryFallback query={query} errorTitle={t('account.profileErrorTitle')} />
      <Button
        variant="plain"
        label={t('account.more.signOut')}
        onPress={() => dispatch(signOut('requested'))}
      />
    </StandaloneScreen>
  );
}
