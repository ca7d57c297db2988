import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaPage } from './MediaPage';
import { ZoomablePager } from './ZoomablePager';
import type { MediaItem } from './types';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasScreenLostFocus } from '../../hooks/useHasScreenLostFocus';
import { createStylesHook, sizes, spacing } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MediaViewerProps {
  items: MediaItem[];
  initialIndex: number;
  onClose(): void;
}

/** Renders full-screen photos, videos and first pages of PDFs, with swipe and pinch to zoom. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasScreenLostFocus = useHasScreenLostFocus();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const activeItem = items[activeIndex];
  const positionText = t('media.viewer.position', { number: activeIndex + 1, total: items.length });
  useAnnouncement(activeItem && `${t(`media.kinds.${activeItem.kind}`)}, ${positionText}`);

  // Only the active photo and its neighbours are loaded, to limit memory and mobile data.
  const pages = items.map((media, index) => (
    <View key={media.id} aria-hidden={index !== activeIndex} style={pageSize}>
      {media.kind !== 'video' && Math.abs(index - activeIndex) <= 1 && (
        <MediaPage media={media} size={pageSize} />
      )}
    </View>
  ));

  return (
    <Modal
      visible={!hasScreenLostFocus}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <Row gap="md" style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          <Text role="heading" variant="subheading" color="onGradient">
            {activeItem && t(`media.categories.${activeItem.category}`)}
          </Text>
        </Row>
        <View
          testID="gallery"
          style={styles.gallery}
          onLayout={({ nativeEvent: { layout } }) =>
            setPageSize({ width: layout.width, height: layout.height })
          }
        >
          <ZoomablePager
            pages={pages}
            pageSize={pageSize}
            activeIndex={activeIndex}
            onIndexChange={setActiveIndex}
          />
          {/* A video is drawn above the pager, whose gestures would capture a drag of its seek bar. */}
          {activeItem?.kind === 'video' && (
            <View style={StyleSheet.absoluteFill}>
              <MediaPage key={activeItem.id} media={activeItem} size={pageSize} />
            </View>
          )}
        </View>
        <Row style={[styles.bar, styles.pager]}>
          <View style={styles.pagerButton}>
            {activeIndex > 0 && (
              <IconButton
                icon="chevron-back"
                label={t('media.viewer.previous')}
                onPress={() => setActiveIndex(activeIndex - 1)}
              />
            )}
          </View>
          <Text variant="smallStrong" color="onGradient">
            {positionText}
          </Text>
          <View style={styles.pagerButton}>
            {activeIndex < items.length - 1 && (
              <IconButton
                icon="chevron-forward"
                label={t('media.viewer.next')}
                onPress={() => setActiveIndex(activeIndex + 1)}
              />
            )}
          </View>
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  gallery: { flex: 1 },
  pager: { justifyContent: 'space-between' },
  pagerButton: { width: sizes.touchTarget, height: sizes.touchTarget },
}));
