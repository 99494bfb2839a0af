import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useTheme } from 'react-native-paper';

import { space } from '../constants/theme';

export function FadeIn({ style, children }) {
  const duration = useTheme().reducedMotion ? 0 : 150;
  const [progress] = useState(() => new Animated.Value(duration ? 0 : 1));
  const [translateY] = useState(() =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [space.sm, 0] }),
  );

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const fade = Animated.timing(progress, { toValue: 1, duration, useNativeDriver });
    fade.start();
    return fade.stop;
  }, [progress, duration]);

  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
