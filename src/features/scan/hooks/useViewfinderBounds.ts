import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

const EMPTY_LAYOUT: LayoutRectangle = { x: 0, y: 0, width: 0, height: 0 };

export interface ViewfinderLayoutHandlers {
  /** For the viewfinder's parent, a child of a view that covers the preview. */
  onParentLayout(event: LayoutChangeEvent): void;
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns the viewfinder's bounds in the preview's coordinates. */
export function useViewfinderBounds(): [
  LayoutRectangle,
  ViewfinderLayoutHandlers,
] {
  const [parentLayout, setParentLayout] = useState(EMPTY_LAYOUT);
  const [layout, setLayout] = useState(EMPTY_LAYOUT);
  return [
    { ...layout, x: parentLayout.x + layout.x, y: parentLayout.y + layout.y },
    {
      onParentLayout: event => setParentLayout(event.nativeEvent.layout),
      onLayout: event => setLayout(event.nativeEvent.layout),
    },
  ];
}
