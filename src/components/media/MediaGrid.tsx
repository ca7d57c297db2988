import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaThumbnail } from './MediaThumbnail';
import { MediaViewer } from './MediaViewer';
import type { MediaItem } from './types';
import { useToast } from '../../hooks/useToast';
import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// Yoga sums the cells' widths as floats. At 100, a rounding error wraps the last cell on some screen widths.
const ROW_WIDTH_PERCENT = 99.99;
const CELL_PADDING = 3;
const REMOVE_BUTTON_SIZE = 28;
const REMOVE_HIT_SLOP = (sizes.touchTarget - REMOVE_BUTTON_SIZE) / 2;

interface MediaGridProps<Item> {
  items: Item[];
  columnCount: number;
  /** Replaces the category in each thumbnail's accessible name. */
  groupName?: string;
  /** A tile after the last thumbnail. */
  lastTile?: ReactNode;
  onRemove?(item: Item): void;
}

/** Renders thumbnails that open the viewer. */
export function MediaGrid<Item extends MediaItem>({
  items,
  columnCount,
  groupName,
  lastTile,
  onRemove,
}: MediaGridProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const viewableItems = items.filter(item => item.canView !== false);
  const cellStyle = [styles.cell, { width: `${ROW_WIDTH_PERCENT / columnCount}%` as const }];

  function openItem(item: Item): void {
    if (viewableItems.includes(item)) {
      setViewerIndex(viewableItems.indexOf(item));
    } else {
      showToast({ type: 'info', text: t('media.restricted') });
    }
  }

  return (
    <View style={styles.grid}>
      {items.map((item, index) => {
        const label = t('media.itemLabel', {
          kind: t(`media.kinds.${item.kind}`),
          number: index + 1,
          category: groupName ?? t(`media.categories.${item.category}`),
        });
        return (
          <View key={item.id} style={cellStyle}>
            <Touchable aria-label={label} onPress={() => openItem(item)}>
              <MediaThumbnail media={item} />
            </Touchable>
            {onRemove && (
              <Touchable
                aria-label={t('media.removeItem', { label })}
                hitSlop={REMOVE_HIT_SLOP}
                onPress={() => onRemove(item)}
                style={styles.removeButton}
              >
                <Icon name="close" size={16} color="onGradient" />
              </Touchable>
            )}
          </View>
        );
      })}
      {lastTile && <View style={cellStyle}>{lastTile}</View>}
      {viewerIndex !== null && (
        <MediaViewer items={viewableItems} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  removeButton: {
    position: 'absolute',
    top: -spacing.xs,
    right: -1,
    width: REMOVE_BUTTON_SIZE,
    height: REMOVE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.inverseSurface,
  },
}));
