import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  Icon,
  PressableScale,
  radius,
  spacing,
  Spinner,
} from '../../../design-system';
import { PhotoViewer } from './PhotoViewer';

/** Wider than a phone's widest bubble, so that the photo is as wide as any caption. */
const THUMBNAIL_WIDTH = 300;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface PhotoThumbnailProps {
  /** Undefined while the photo's address is loading. */
  uri: string | undefined;
  /** Pixel size of the photo. Only the ratio is used, to reserve space before it loads. */
  width?: number;
  height?: number;
  hasError?: boolean;
  onRetry?: () => void;
}

/** A photo in a message. A tap opens it full screen. */
export function PhotoThumbnail(props: PhotoThumbnailProps) {
  // Yoga applies aspectRatio before maxWidth, so the two are on separate views.
  return (
    <View style={useStyles().container}>
      <PhotoFrame {...props} />
    </View>
  );
}

function PhotoFrame({ uri, width, height, hasError = false, onRetry }: PhotoThumbnailProps) {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string>();
  const [viewedUri, setViewedUri] = useState<string>();
  const photoRatio = width && height ? width / height : 4 / 3;
  const aspectRatio = Math.min(Math.max(photoRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const frameStyle = [styles.frame, { aspectRatio }];

  function retryLoad() {
    setFailedUri(undefined);
    onRetry?.();
  }

  if (hasError || (uri !== undefined && uri === failedUri)) {
    return (
      <PressableScale onPress={retryLoad} style={frameStyle}>
        <Icon icon={RotateCw} color="secondary" />
        <AppText variant="detail" color="secondary" align="center">
          Photo didn't load. Tap to retry.
        </AppText>
      </PressableScale>
    );
  }
  if (uri === undefined) {
    return (
      <View style={frameStyle}>
        <Spinner label="Loading photo" color="tertiary" />
      </View>
    );
  }
  return (
    <>
      <PressableScale aria-label="Open photo" onPress={() => setViewedUri(uri)} style={frameStyle}>
        <Image
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      </PressableScale>
      {viewedUri !== undefined && (
        <PhotoViewer isVisible uri={viewedUri} onClose={() => setViewedUri(undefined)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { width: THUMBNAIL_WIDTH, maxWidth: '100%', marginVertical: 3 },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
}));
