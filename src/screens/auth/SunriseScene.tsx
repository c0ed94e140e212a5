import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../theme';

/** The mark at landscape size: the sun rises behind a site and a farm, over ruled lines. */
export function SunriseScene() {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 720 900"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={720} height={900} fill={colors.primary} />
      <G fill={colors.onPrimary} opacity={0.06}>
        <Circle cx={360} cy={540} r={440} />
        <Circle cx={360} cy={540} r={340} />
        <Circle cx={360} cy={540} r={250} />
      </G>
      <Circle cx={360} cy={540} r={170} fill={colors.accent} />
      <G fill={colors.slate}>
        <Path d="M70 540V430h130v110zM200 540v-62h62v62zM498 540v-52l44-34 44 34v52zM596 540v-96a19 19 0 0 1 38 0v96z" />
      </G>
      <Path
        d="M128 430V268m14 162V268M84 268h232M84 282h232M135 236l-51 32m51-32 150 32M135 236v32M290 282v58m-18 12h36"
        stroke={colors.slate}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
      <Path
        d="M88 452h18m20 0h18m20 0h18M88 482h18m20 0h18m20 0h18M88 512h18m20 0h18"
        stroke={colors.accent}
        strokeWidth={12}
      />
      <Rect y={540} width={720} height={360} fill={colors.primary} />
      <Path
        d="M60 546h600M150 616h420M230 686h260M310 756h100"
        stroke={colors.onPrimary}
        strokeWidth={14}
        strokeLinecap="round"
      />
    </Svg>
  );
}
