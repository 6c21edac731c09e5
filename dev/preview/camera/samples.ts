export interface CameraSample {
  /** Printed one entry per line. */
  lines?: string[];
  /** Printed as an EAN-13 symbol, and detected in every frame. */
  barcode?: string;
  /** A CSS filter that is applied to the whole picture. */
  filter?: string;
}

const creamLines = [
  'INGREDIENTS: Aqua, Glycerin,',
  'Myristyl Myristate, Cocos Nucifera',
  'Oil, Squalane, Niacinamide,',
  'Dimethicone, Panthenol, Carbomer,',
  'Allantoin, Xanthan Gum, Citric Acid,',
  'Parfum, Phenoxyethanol.',
];

export const cameraSamples = {
  'Skincare label': { lines: creamLines },
  'Food label': {
    lines: [
      'INGREDIENTS: Wholegrain oats,',
      'sugar, whole milk powder, cocoa',
      'butter, glucose syrup, almonds,',
      'sunflower oil, salt.',
    ],
  },
  'Round bottle, left side': {
    lines: [
      'INGREDIENTS: Aqua, Glycerin,',
      'Dimethicone, Niacinamide,',
      'Allantoin, Xanthan Gum,',
      'Phenoxyethanol.',
    ],
  },
  'Round bottle, right side': {
    lines: [
      'Glycerin, Isopropyl Myristate,',
      'Niacinamide, Panthenol,',
      'Xanthan Gum, Parfum,',
    ],
  },
  'Label beside a barcode': { lines: creamLines, barcode: '2000000009995' },
  'Blurred label': { lines: creamLines, filter: 'blur(9px)' },
  'Dark label': { lines: creamLines, filter: 'brightness(0.005)' },
  'Blank surface': {},
  'Protein shake barcode': { barcode: '5012345678900' },
  'Night cream barcode': { barcode: '2000000000015' },
  'Unknown barcode': { barcode: '2000000009995' },
  'Wrong check digit': { barcode: '5012345678901' },
} satisfies Record<string, CameraSample>;

export type CameraSampleName = keyof typeof cameraSamples;
