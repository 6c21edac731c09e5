import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { cameraColors } from '../cameraColors';

const CORNER_RADIUS = 28;
const CORNER_WIDTH = 4;
const cornerNames = [
  'topLeft',
  'topRight',
  'bottomRight',
  'bottomLeft',
] as const;

interface ViewfinderProps {
  color: string;
  onLayout(event: LayoutChangeEvent): void;
}

/** Corner marks around a clear area. Its shadow dims the rest of the screen. */
export function Viewfinder({ color, onLayout }: ViewfinderProps): ReactElement {
  return (
    <View
      testID="viewfinder"
      aria-hidden
      onLayout={onLayout}
      style={styles.frame}
    >
      {cornerNames.map(name => (
        <View
          key={name}
          style={[styles.corner, styles[name], { borderColor: color }]}
        />
      ))}
    </View>
  );
}

const cornerOffset = -CORNER_WIDTH / 2;

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    maxHeight: 320,
    alignSelf: 'stretch',
    marginHorizontal: 20,
    borderRadius: CORNER_RADIUS,
    boxShadow: `0 0 0 700px ${cameraColors.scrim}`,
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: 56,
    height: 56,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  topLeft: { top: cornerOffset, left: cornerOffset },
  topRight: {
    top: cornerOffset,
    right: cornerOffset,
    transform: [{ rotate: '90deg' }],
  },
  bottomRight: {
    bottom: cornerOffset,
    right: cornerOffset,
    transform: [{ rotate: '180deg' }],
  },
  bottomLeft: {
    bottom: cornerOffset,
    left: cornerOffset,
    transform: [{ rotate: '270deg' }],
  },
});
