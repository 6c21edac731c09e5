export const lightColors = {
  background: '#F5F7FB',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  fill: '#EAEEF5',
  border: '#E3E8F0',
  text: '#0E1726',
  mutedText: '#5B6678',
  accent: '#1560E8',
  onAccent: '#FFFFFF',
  accentTint: '#E5EEFE',
  friendly: '#0B7A4B',
  friendlyTint: '#DFF5E9',
  friendlyGraphic: '#1DB574',
  caution: '#935600',
  cautionTint: '#FFF0D2',
  cautionGraphic: '#F5A623',
  trigger: '#C22B3E',
  triggerTint: '#FDE6E8',
  triggerGraphic: '#EF4B5D',
  neutralGraphic: '#B4BDCC',
  chartBar: '#B9D0F8',
  controlThumb: '#FFFFFF',
  scrim: 'rgba(14, 23, 38, 0.45)',
  shadow: 'rgba(14, 23, 38, 0.12)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0A0F1A',
  surface: '#151C2B',
  raisedSurface: '#334059',
  fill: '#202A3D',
  border: '#263046',
  text: '#F2F5FB',
  mutedText: '#9BA7BC',
  accent: '#6AA5FF',
  onAccent: '#06122A',
  accentTint: '#16294D',
  friendly: '#52D69B',
  friendlyTint: '#10301F',
  friendlyGraphic: '#2FC784',
  caution: '#FFC15E',
  cautionTint: '#36280D',
  cautionGraphic: '#F5A623',
  trigger: '#FF8793',
  triggerTint: '#3C171E',
  triggerGraphic: '#F45B6C',
  neutralGraphic: '#55627A',
  chartBar: '#2F4A78',
  controlThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.45)',
  transparent: 'transparent',
};

/** Friendly, caution and trigger are reserved for scores and severity. */
export type Tone = 'neutral' | 'accent' | 'friendly' | 'caution' | 'trigger';

export const toneColorNames: Record<
  Tone,
  { text: ColorName; tint: ColorName; graphic: ColorName }
> = {
  neutral: { text: 'mutedText', tint: 'fill', graphic: 'neutralGraphic' },
  accent: { text: 'accent', tint: 'accentTint', graphic: 'accent' },
  friendly: {
    text: 'friendly',
    tint: 'friendlyTint',
    graphic: 'friendlyGraphic',
  },
  caution: { text: 'caution', tint: 'cautionTint', graphic: 'cautionGraphic' },
  trigger: { text: 'trigger', tint: 'triggerTint', graphic: 'triggerGraphic' },
};
