import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MediaItem } from './types';
import { type MediaSize, useMediaUri } from '../../hooks/useMediaUri';
import { usePlatform } from '../../platform/PlatformContext';
import { createStylesHook, radii } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';

function ThumbnailImage({ media, size }: { media: MediaItem; size: MediaSize }) {
  const { ImageView } = usePlatform().views;
  const { source, handleError } = useMediaUri(media, size);
  return (
    source && (
      <ImageView source={source} resizeMode="cover" style={StyleSheet.absoluteFill} onError={handleError} />
    )
  );
}

function getPlaceholderIcon(media: MediaItem | null): IconName {
  if (media?.canView === false) {
    return 'lock-closed';
  }
  return !media || media.category === 'vehicle' ? 'car-sport' : 'image';
}

interface MediaThumbnailProps {
  /** null shows the placeholder of a vehicle that has no photo yet. */
  media: MediaItem | null;
  size?: MediaSize;
  style?: StyleProp<ViewStyle>;
}

export function MediaThumbnail({ media, size = 'thumbnail', style }: MediaThumbnailProps) {
  const styles = useStyles();
  const isVideo = media?.kind === 'video';
  // Only the server can extract a frame from a video.
  const hasImage = media && media.canView !== false && !(isVideo && media.fileName);
  return (
    <View aria-hidden style={[styles.thumbnail, isVideo && styles.video, style]}>
      {!isVideo && <Icon name={getPlaceholderIcon(media)} size={24} />}
      {hasImage && <ThumbnailImage key={media.id} media={media} size={size} />}
      {isVideo && (
        <View style={styles.videoOverlay}>
          <Icon name="play-circle" size={28} color="onGradient" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  video: { backgroundColor: colors.neutral },
  videoOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
}));
