import { createContext, type ReactNode, useContext, useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { TouchShield } from './TouchShield';

// A finger's second tap lands within half of this from its first. A neighbouring row stays outside.
const SHIELD_SIZE = 64;

interface Tap {
  id: number;
  pageX: number;
  pageY: number;
}

interface RepeatTapGuard {
  /** Shields the position of `event`, where the press may move or replace a control. */
  recordTap(event: GestureResponderEvent): void;
  /** Shields the last position again, for a press whose effect has only now become visible. */
  renewShield(): void;
}

const LastTapContext = createContext<Tap | null>(null);
export const RepeatTapGuardContext = createContext<RepeatTapGuard | null>(null);

/** Covers the position of the last tap. A window above the app's, such as a sheet, renders its own. */
export function RepeatTapShield() {
  const tap = useContext(LastTapContext);
  return (
    tap && (
      <View style={styles.layer}>
        <View key={tap.id} style={[styles.area, { left: tap.pageX, top: tap.pageY }]}>
          <TouchShield />
        </View>
      </View>
    )
  );
}

/** Keeps a repeated tap from pressing a control that the first tap has put under the finger. */
export function RepeatTapProvider({ children }: { children: ReactNode }) {
  const [lastTap, setLastTap] = useState<Tap | null>(null);
  const guard = useMemo(
    (): RepeatTapGuard => ({
      recordTap: ({ nativeEvent: { pageX, pageY } }) =>
        // A press from a screen reader or a keyboard has no position.
        setLastTap(tap => (pageX && pageY ? { id: (tap?.id ?? 0) + 1, pageX, pageY } : null)),
      renewShield: () => setLastTap(tap => tap && { ...tap, id: tap.id + 1 }),
    }),
    [],
  );
  return (
    <RepeatTapGuardContext value={guard}>
      <LastTapContext value={lastTap}>
        {children}
        <RepeatTapShield />
      </LastTapContext>
    </RepeatTapGuardContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  area: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    marginLeft: -SHIELD_SIZE / 2,
    marginTop: -SHIELD_SIZE / 2,
    pointerEvents: 'box-none',
  },
});
