import { useMemo, useState } from 'react';
import uuid from 'react-native-uuid';

export interface DraftRow {
  /** Stable while the row moves. */
  id: string;
  text: string;
}

export interface IngredientDraft {
  rows: DraftRow[];
  texts: string[];
  canUndo: boolean;
  /** Replaces the row at `index`; an index past the last row appends. */
  replaceRow(index: number, texts: string[]): void;
  moveRow(fromIndex: number, toIndex: number): void;
  replaceAll(texts: string[]): void;
  undo(): void;
}

function createRows(texts: string[]): DraftRow[] {
  return texts.map(text => ({ id: uuid.v4(), text }));
}

/** Holds an unsaved ingredient list and its undo history. */
export function useIngredientDraft(initialTexts: string[]): IngredientDraft {
  const [{ rows, history }, setState] = useState(() => ({
    rows: createRows(initialTexts),
    history: [] as DraftRow[][],
  }));
  const texts = useMemo(() => rows.map(row => row.text), [rows]);
  const commitRows = (nextRows: DraftRow[]) =>
    setState({ rows: nextRows, history: [rows, ...history] });

  return {
    rows,
    texts,
    canUndo: history.length > 0,
    replaceRow: (index, newTexts) =>
      commitRows([
        ...rows.slice(0, index),
        ...createRows(newTexts),
        ...rows.slice(index + 1),
      ]),
    moveRow(fromIndex, toIndex) {
      if (toIndex !== fromIndex && rows[toIndex]) {
        const nextRows = [...rows];
        nextRows.splice(toIndex, 0, ...nextRows.splice(fromIndex, 1));
        commitRows(nextRows);
      }
    },
    replaceAll: newTexts => commitRows(createRows(newTexts)),
    undo: () =>
      setState({ rows: history[0] ?? rows, history: history.slice(1) }),
  };
}
