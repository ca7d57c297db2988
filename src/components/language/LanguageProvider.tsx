import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { LanguageContext } from '../../hooks/useLanguage';
import type { Language, LanguagePreference } from '../../i18n/languages';
import { usePlatform } from '../../platform/PlatformContext';
import {
  applyLanguagePreference,
  LANGUAGE_PREFERENCE_KEY,
  readLanguagePreference,
} from '../../services/languagePreference';
import { TYPOGRAPHY_BY_LANGUAGE, TypographyContext } from '../../theme/typography';
import { GradientFill } from '../ui/GradientFill';

/** Renders its children once the stored preference is applied, so that no text appears in another language. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const { appLifecycle, keyValueStorage } = platform;
  const [setting, setSetting] = useState<{ preference: LanguagePreference; language: Language }>();

  const applyPreference = useCallback(
    (preference: LanguagePreference) =>
      setSetting({ preference, language: applyLanguagePreference(platform, preference) }),
    [platform],
  );

  useEffect(() => {
    readLanguagePreference(platform).then(applyPreference);
  }, [platform, applyPreference]);

  // The device's language can change while the app is in the background.
  const followsDevice = setting?.preference === 'device';
  useEffect(
    () => (followsDevice ? appLifecycle.subscribe(() => applyPreference('device')) : undefined),
    [followsDevice, appLifecycle, applyPreference],
  );

  function changePreference(preference: LanguagePreference): Promise<void> {
    applyPreference(preference);
    return keyValueStorage.setItem(LANGUAGE_PREFERENCE_KEY, preference);
  }

  if (!setting) {
    return <GradientFill />;
  }
  return (
    <LanguageContext value={{ ...setting, changePreference }}>
      <TypographyContext value={TYPOGRAPHY_BY_LANGUAGE[setting.language]}>{children}</TypographyContext>
    </LanguageContext>
  );
}
