import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { MediaItem, PageSize } from './types';
import { useMediaUri } from '../../hooks/useMediaUri';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing, useTheme } from '../../theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface MediaPageProps {
  media: MediaItem;
  size: PageSize;
}

export function MediaPage({ media, size }: MediaPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ImageView, VideoView } = usePlatform().views;
  // The thumbnail of a PDF is an image of its first page.
  const { source, handleError, retryLoading } = useMediaUri(
    media,
    media.kind === 'pdf' ? 'thumbnail' : 'full',
  );

  if (!source) {
    return (
      <View style={[styles.page, size]}>
        <Text color="onGradient">{t('media.viewer.loadFailed')}</Text>
        <Button variant="onGradient" icon="refresh" label={t('common.tryAgain')} onPress={retryLoading} />
      </View>
    );
  }
  return (
    <View style={[styles.page, size]}>
      {/* The loaded media covers the spinner. */}
      <ActivityIndicator aria-hidden color={colors.onGradient} />
      {media.kind !== 'video' && (
        <ImageView
          source={source}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
          onError={handleError}
        />
      )}
      {media.kind === 'video' && (
        <VideoView source={source} style={StyleSheet.absoluteFill} onError={handleError} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
