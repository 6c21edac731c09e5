import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes } from '../theme/dimensions';
import { type Tone, toneColorNames } from '../theme/palette';
import { useTheme } from '../theme/useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  isSmall?: boolean;
}

export function IconTile({
  icon: Icon,
  tone = 'neutral',
  isSmall = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { text, tint } = toneColorNames[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isSmall && styles.small,
        { backgroundColor: colors[tint] },
      ]}
    >
      <Icon size={isSmall ? 17 : 20} color={colors[text]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 32, height: 32, borderRadius: 10 },
});
