import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills the window. A pinch or a double tap zooms, and a drag pans the zoomed image. */
export function ZoomableImage({ uri }: { uri: string }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, extent: number) {
    'worklet';
    const maxOffset = (extent * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange(event => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(event => {
    offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
    offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
    });
  const zoomStyle = useAnimatedStyle(() => {
    const zoom = scale.get();
    return {
      transform: [
        { translateX: clampOffset(offsetX.get(), width) },
        { translateY: clampOffset(offsetY.get(), height) },
        { scale: zoom },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Image alt="Photo" source={{ uri }} resizeMode="contain" style={styles.fill} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
