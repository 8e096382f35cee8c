import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { FIXED_COLORS } from '../styles/tokens.js';

export function Logo({ size }) {
  const { brand, white } = FIXED_COLORS;
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={brand} />
      <Path
        d="M34 32H20v44h24M56 76h20V56M20 56h16"
        fill="none"
        stroke={white}
        strokeOpacity={0.6}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        transform="translate(39 15) scale(1.15)"
        d="M17 41C12 33 2 27 2 17a15 15 0 0 1 30 0c0 10-10 16-15 24z"
        fill={white}
      />
      <Circle cx={58.5} cy={34.5} r={6.5} fill={brand} />
    </Svg>
  );
}
