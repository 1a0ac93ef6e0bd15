import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { brandColors, radius } from '../tokens';

const { royal, navy, midnight } = brandColors;

const gradients = {
  hero: { stopColors: [royal, navy], endX: '1' },
  call: { stopColors: [royal, navy, midnight], endX: '0.15' },
};

interface HeroGradientProps extends ViewProps {
  /** 'hero' is a rounded, padded card; 'call' fills its parent. style overrides either. */
  variant?: keyof typeof gradients;
}

export function HeroGradient({
  variant = 'hero',
  style,
  children,
  ...viewProps
}: HeroGradientProps) {
  const gradientId = useId();
  const { stopColors, endX } = gradients[variant];
  return (
    <View {...viewProps} style={[styles.container, styles[variant], style]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.background]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2={endX} y2="1">
              {stopColors.map((color, index) => (
                <Stop key={color} offset={index / (stopColors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', backgroundColor: navy },
  background: { zIndex: -1 },
  hero: { padding: 20, borderRadius: radius.hero },
  call: { flex: 1 },
});
