import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from './Header';
import { ScrollBody } from './ScrollBody';
import { createStylesHook } from '../../theme';

/** Renders a screen outside the navigator. */
export function StandaloneScreen({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().screen}>
      <Header title={t('common.appName')} />
      <ScrollBody>{children}</ScrollBody>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
