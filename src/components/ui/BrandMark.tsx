import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme';

/** An amber half sun over three ruled lines. */
export function BrandMark({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={colors.primary} />
      <Path d="M19 31a13 13 0 0 1 26 0z" fill={colors.accent} />
      <Path
        d="M13 37h38M19 44h26M26 51h12"
        stroke={colors.onPrimary}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
