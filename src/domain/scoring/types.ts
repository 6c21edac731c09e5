export type ProductCategory = 'food' | 'drink' | 'skincare';

export const FLAG_CATEGORIES = [
  'igf1',
  'glycemic',
  'comedogenic',
  'hormonal',
  'inflammatory',
  'irritant',
] as const;

export type FlagCategory = (typeof FLAG_CATEGORIES)[number];

export type ScoreBand = 'friendly' | 'caution' | 'trigger' | 'unrated';

export const EVIDENCE_GRADES = ['strong', 'moderate', 'limited'] as const;

export type EvidenceGrade = (typeof EVIDENCE_GRADES)[number];

export interface FlagSource {
  title: string;
  url: string | null;
}

export interface Flag {
  /** Dictionary key; stable across releases. */
  key: string;
  /** Display name. */
  ingredient: string;
  /** The name as printed on the label; null for the nutrition rule. */
  labelName: string | null;
  category: FlagCategory;
  points: number;
  /** Points before halving. */
  fullPoints: number;
  /** 1-based position of the top-level row; null for the nutrition rule. */
  position: number | null;
  isHalved: boolean;
  comedogenicRating: number | null;
  /** One line for a list row. */
  reason: string;
  /** What the ingredient is. */
  description: string;
  /** Why it matters. */
  explanation: string;
  evidence: EvidenceGrade;
  source: FlagSource;
}

export interface HelpfulIngredient {
  key: string;
  name: string;
  labelName: string;
  benefit: string;
}

export interface AnalyzedIngredient {
  text: string;
  /** 1-based. */
  position: number;
  isRecognized: boolean;
  /** Dictionary entries of the row and of its sub-ingredients. */
  matches: { key: string; name: string }[];
  /** Flags deducted at this row. */
  flags: Flag[];
  /** An earlier flag that already covers one of `matches`. */
  repeatedFlag: Flag | null;
}

export interface ScoreInput {
  category: ProductCategory;
  /** Top-level rows; a row may hold sub-ingredients in brackets. */
  ingredients: readonly string[];
  /** Per serving. */
  glycemicLoad?: number | null;
  isGlycemicLoadEstimated?: boolean;
  /** Per 100 g or 100 ml. */
  sugars_g?: number | null;
}

export interface ScoreResult {
  score: number;
  band: ScoreBand;
  /** Every flag, in descending order of points. */
  flags: Flag[];
  helpful: HelpfulIngredient[];
  ingredients: AnalyzedIngredient[];
  recognizedCount: number;
  /** Number of flags with a comedogenic rating of 4 or 5. */
  strongCloggerCount: number;
}
