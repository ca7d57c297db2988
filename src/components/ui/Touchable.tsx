import { useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { RepeatTapGuardContext } from './RepeatTapShield';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { duration: 150 };

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Renders the base of every control: it shrinks and dims while pressed. */
export function Touchable({ role = 'button', style, onPress, ...pressableProps }: TouchableProps) {
  const repeatTapGuard = useContext(RepeatTapGuardContext);
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role={role}
      onPress={event => {
        repeatTapGuard?.recordTap(event);
        onPress?.(event);
      }}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
