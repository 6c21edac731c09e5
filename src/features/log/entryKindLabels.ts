import type { EntryKind } from '../../domain/diary/entries';

export const entryKindLabels: Record<
  EntryKind,
  { title: string; addLabel: string; addHint: string }
> = {
  ate: {
    title: 'Food',
    addLabel: 'Add food or drink',
    addHint: 'Meals, snacks and drinks',
  },
  applied: {
    title: 'Skincare',
    addLabel: 'Add skincare',
    addHint: 'Anything you put on your skin',
  },
};
