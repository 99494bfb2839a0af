import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the two halves of a double tap are apart. */
const DOUBLE_TAP = 400;

/** Wider than a thumb wanders between them. */
const SIZE = 64;

let raise = () => {};

/** Wraps a press handler, so that a second tap on the same spot does nothing. */
export const shielded = (onPress) => (event) => {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX && pageY) raise({ left: pageX - SIZE / 2, top: pageY - SIZE / 2 });
  onPress?.();
};

/**
 * Briefly covers the spot that was just tapped, above everything else. So the second half of a
 * double tap reaches neither the same control, nor whatever the first half put in its place.
 */
export function TapShield() {
  const [spot, setSpot] = useState(null);

  useEffect(() => {
    raise = setSpot;
  }, []);

  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, [spot]);

  return spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: SIZE, height: SIZE },
});
