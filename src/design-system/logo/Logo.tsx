import Svg, { Path, Rect } from 'react-native-svg';
import { brandColors } from '../tokens';

/** A shop awning over a till receipt, which together form a T. Mirrors assets/logo.svg. */
export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={18} fill={brandColors.gold} />
      <Path
        fill={brandColors.navy}
        d="M18 14h28a3 3 0 0 1 2.8 2l2.2 7a6.33 6.33 0 0 1-12.67 0a6.33 6.33 0 0 1-12.66 0a6.33 6.33 0 0 1-12.67 0l2.2-7a3 3 0 0 1 2.8-2z"
      />
      <Path
        fill={brandColors.navy}
        fillRule="evenodd"
        d="M25 29.6a9 9 0 0 0 14 0V52l-3.5-2.8L32 52l-3.5-2.8L25 52zM29 37a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2zM29 42a1 1 0 0 0 0 2h6a1 1 0 0 0 0-2z"
      />
    </Svg>
  );
}
