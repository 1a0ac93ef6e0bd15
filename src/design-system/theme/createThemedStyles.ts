import { StyleSheet } from 'react-native';
import type { Colors } from '../tokens';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the styles of the current theme. buildStyles runs once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByColors = new Map<Colors, Styles>();

  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByColors.get(colors) ?? StyleSheet.create<Styles>(buildStyles(colors));
    stylesByColors.set(colors, styles);
    return styles;
  };
}
