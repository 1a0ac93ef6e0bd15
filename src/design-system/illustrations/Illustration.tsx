import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { brandColors } from '../tokens';
import { drawings } from './drawings';
import type { Paint } from './shapes';

export type IllustrationName = keyof typeof drawings;

const { gold, white } = brandColors;
const lightPaints: Record<Paint, string> = {
  paper: white,
  line: '#D5DEEB',
  ink: '#1E3A8A',
  gold,
  white,
};
const darkPaints: Record<Paint, string> = {
  paper: '#DCE5F7',
  line: '#A5B5D6',
  ink: '#3B66DB',
  gold,
  white,
};

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps) {
  const { colors, isDark } = useTheme();
  const paints = isDark ? darkPaints : lightPaints;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 160 160">
      <Circle cx={80} cy={80} r={70} fill={colors.fill.info} />
      {drawings[name].map(({ path, paint, strokeWidth }) =>
        strokeWidth ? (
          <Path
            key={path}
            d={path}
            fill="none"
            stroke={paints[paint]}
            strokeWidth={strokeWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={path} d={path} fill={paints[paint]} />
        ),
      )}
    </Svg>
  );
}
