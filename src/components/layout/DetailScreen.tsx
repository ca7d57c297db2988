import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { HeaderSurface } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { type QueryStatus, RefreshFailureNotice } from './RefreshFailureNotice';
import { ScreenFrame, type ScreenProps } from './Screen';
import { useBodyStyle } from './ScrollBody';
import { useRefreshControl } from './useRefreshControl';
import { createStylesHook, radii } from '../../theme';
import { GradientFill } from '../ui/GradientFill';

// The scroll offset at which the first line of `headerContent` has passed under the title bar.
const COLLAPSED_OFFSET = 32;

interface DetailScreenProps extends ScreenProps {
  /** Names the record in the title bar once `headerContent` has scrolled away. */
  collapsedTitle: string;
  query: QueryStatus;
}

/**
 * Renders a scrolling screen whose header shrinks to its title bar. `headerContent` is part of the scrolled
 * content, so the platform moves it, and no size depends on the scroll offset.
 */
export function DetailScreen({
  collapsedTitle,
  headerContent,
  query,
  children,
  ...frameProps
}: DetailScreenProps) {
  const styles = useStyles();
  const bodyStyle = useBodyStyle();
  const refreshControl = useRefreshControl(query.refetch, 'onGradient');
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <ScreenFrame collapsedTitle={isCollapsed ? collapsedTitle : undefined} {...frameProps}>
      <View style={styles.viewport}>
        <View style={styles.overscrollBackground}>
          <GradientFill />
        </View>
        <ScrollView
          testID="detail-scroll-view"
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          contentContainerStyle={styles.content}
          onScroll={event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSED_OFFSET)}
        >
          <HeaderSurface style={styles.headerContent}>{headerContent}</HeaderSurface>
          <OfflineBanner />
          <View style={bodyStyle}>
            <RefreshFailureNotice query={query} />
            {children}
          </View>
        </ScrollView>
      </View>
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // The content starts under the title bar's rounded corners, so that both gradients form one header.
  viewport: { flex: 1, marginTop: -radii.header },
  headerContent: { paddingTop: radii.header },
  // On iOS, pulling down opens a gap between the title bar and the content.
  overscrollBackground: { position: 'absolute', width: '100%', height: '50%' },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
