import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { LanguageContext } from '../../hooks/useLanguage';
import { i18n } from '../../i18n';
import { type Language, LANGUAGES, type LanguagePreference, matchLanguage } from '../../i18n/languages';
import { type DevicePlatform, usePlatform } from '../../platform/PlatformContext';
import { TYPOGRAPHY_BY_LANGUAGE, TypographyContext } from '../../theme/typography';
import { GradientFill } from '../ui/GradientFill';

const PREFERENCE_KEY = 'languagePreference';

async function readPreference({
  keyValueStorage,
  crashReporter,
}: DevicePlatform): Promise<LanguagePreference> {
  const storedValue = await keyValueStorage
    .getItem(PREFERENCE_KEY)
    .catch((error: Error) => crashReporter.recordError(error));
  return LANGUAGES.find(language => language === storedValue) ?? 'device';
}

/** Renders its children once the stored preference is applied, so that no text appears in another language. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const { appLifecycle, deviceLocale, keyValueStorage } = platform;
  const [setting, setSetting] = useState<{ preference: LanguagePreference; language: Language }>();

  const applyPreference = useCallback(
    (preference: LanguagePreference) => {
      const language = preference === 'device' ? matchLanguage(deviceLocale.getLanguageTag()) : preference;
      if (language !== i18n.language) {
        // `changeLanguage` completes synchronously, because every translation is bundled.
        i18n.changeLanguage(language);
      }
      setSetting({ preference, language });
    },
    [deviceLocale],
  );

  useEffect(() => {
    readPreference(platform).then(applyPreference);
  }, [platform, applyPreference]);

  // The device's language can change while the app is in the background.
  const followsDevice = setting?.preference === 'device';
  useEffect(
    () => (followsDevice ? appLifecycle.subscribe(() => applyPreference('device')) : undefined),
    [followsDevice, appLifecycle, applyPreference],
  );

  function changePreference(preference: LanguagePreference): Promise<void> {
    applyPreference(preference);
    return keyValueStorage.setItem(PREFERENCE_KEY, preference);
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
