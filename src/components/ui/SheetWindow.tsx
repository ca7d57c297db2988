import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface SheetWindowProps {
  /** On iOS an overlay would cover the system's share sheet. Such a sheet must not open another `Sheet`. */
  opensShareSheet?: boolean;
  onClose(): void;
  children: ReactNode;
}

function IosOverlay({ children }: { children: ReactNode }) {
  // Unlike a modal, an overlay leaves the covered screen's input focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}

/**
 * Covers the app, for screen readers too. On iOS a `Modal` is a view controller, which can fail to appear while
 * another is being dismissed, and blocks all touches if it unmounts together with a nested one.
 */
export function SheetWindow({ opensShareSheet, onClose, children }: SheetWindowProps) {
  const content = (
    <View
      collapsable={false}
      onAccessibilityEscape={onClose}
      // Stops a touch from reaching the sheet's React ancestors.
      onStartShouldSetResponder={() => true}
      style={styles.content}
    >
      {children}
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

const styles = StyleSheet.create({ content: { flex: 1 } });
