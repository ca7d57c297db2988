import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { RepeatTapShield } from './RepeatTapShield';

export interface SheetWindowProps {
  /** On iOS an overlay would cover the system's share sheet. Such a sheet must not open another `Sheet`. */
  opensShareSheet?: boolean;
  onClose(): void;
  children: ReactNode;
}

function IosOverlay({ children }: { children: ReactNode }) {
  // Unlike a modal, an overlay leaves the covered screen's input focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    // Stops a touch from reaching the sheet's React ancestors, as `Modal` does. It is outside the overlay
    // because a `ScrollView` does not scroll while one of its native ancestors is the responder.
    <View collapsable={false} onStartShouldSetResponder={() => true} style={styles.responder}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    </View>
  );
}

/**
 * Covers the app, for screen readers too. On iOS a `Modal` is a view controller, which can fail to appear while
 * another is being dismissed, and blocks all touches if it unmounts together with a nested one.
 */
export function SheetWindow({ opensShareSheet, onClose, children }: SheetWindowProps) {
  const content = (
    <View collapsable={false} onAccessibilityEscape={onClose} style={styles.content}>
      {children}
      <RepeatTapShield />
    </View>
  );
  return Platform.OS === 'ios' && !opensShareSheet ? (
    <IosOverlay>{content}</IosOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ responder: { position: 'absolute' }, content: { flex: 1 } });
