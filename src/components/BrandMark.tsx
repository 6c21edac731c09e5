import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

interface BrandMarkProps {
  size: number;
  color: string;
}

/** The Porelight mark. Keep the geometry equal to assets/mark.svg. */
export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path
        d="M20 10.1A16 16 0 1 0 37.9 28"
        fill="none"
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={22} cy={26} r={5.5} fill={color} />
      <Path
        d="M36 2c.9 6.3 3.7 9.1 10 10c-6.3 .9-9.1 3.7-10 10c-.9-6.3-3.7-9.1-10-10c6.3-.9 9.1-3.7 10-10z"
        fill={color}
      />
    </Svg>
  );
}
