import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A button that shrinks while it is pressed, or only dims under reduced motion. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedOpacity = isPressed ? 0.8 : 1;
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: disabled ? 0.45 : pressedOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.97 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: DURATIONS_MS.press,
        },
      ]}
      {...pressableProps}
    />
  );
}
