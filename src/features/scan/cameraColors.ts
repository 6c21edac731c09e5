/** Colours drawn over the camera image, which are the same in both themes. */
export const cameraColors = {
  backdrop: '#000000',
  content: '#FFFFFF',
  control: 'rgba(255, 255, 255, 0.18)',
  pill: 'rgba(0, 0, 0, 0.72)',
  // Keeps a contrast of 4.5 for `content` over a white label.
  scrim: 'rgba(0, 0, 0, 0.56)',
} as const;
