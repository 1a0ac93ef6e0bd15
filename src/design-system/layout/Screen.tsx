import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/createThemedStyles';

/** Fills the window and pads the top and side safe areas. The content pads the bottom one. */
export function Screen({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      {...viewProps}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
