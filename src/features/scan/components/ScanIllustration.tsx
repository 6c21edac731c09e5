import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../theme/useTheme';

const CORNERS_PATH =
  'M8 48V30A22 22 0 0 1 30 8H48M192 8H210A22 22 0 0 1 232 30V48M232 192V210A22 22 0 0 1 210 232H192M48 232H30A22 22 0 0 1 8 210V192';
const LABEL_LINES_PATH = 'M58 124H84M58 138H102M58 150H96M58 162H102M58 174H80';
const THIN_BARS_PATH =
  'M143 152V182M154 152V182M159 152V182M172 152V182M183 152V182';
const THICK_BARS_PATH = 'M148.5 152V182M165.5 152V182M177.5 152V182';

/** A pump bottle and a carton inside a viewfinder. It scales to fit its parent. */
export function ScanIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 240 240">
      <Circle cx={120} cy={120} r={100} fill={colors.accent} opacity={0.1} />
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />

      <Path
        d="M126 100L138 78H188L200 100V194A8 8 0 0 1 192 202H134A8 8 0 0 1 126 194Z"
        fill={colors.accent}
      />
      <Path
        d="M126 100L138 78H188L200 100Z"
        fill={colors.onAccent}
        opacity={0.2}
      />
      <Rect x={138} y={68} width={50} height={10} rx={3} fill={colors.accent} />
      <Circle cx={163} cy={122} r={11} fill={colors.text} opacity={0.85} />
      <Rect x={136} y={144} width={54} height={46} rx={6} fill={colors.text} />
      <Path d={THIN_BARS_PATH} stroke={colors.background} strokeWidth={2} />
      <Path d={THICK_BARS_PATH} stroke={colors.background} strokeWidth={4} />

      <Path
        d="M80 68V46M92 44H62L56 50"
        fill="none"
        stroke={colors.mutedText}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect
        x={66}
        y={62}
        width={28}
        height={20}
        rx={4}
        fill={colors.mutedText}
      />
      <Rect x={43} y={78} width={74} height={124} rx={18} fill={colors.text} />
      <Path
        d="M58 104H90"
        stroke={colors.accent}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Path
        d={LABEL_LINES_PATH}
        stroke={colors.mutedText}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
