import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { LocalDate } from '../domain/diary/localDate';
import {
  analyzeDiary,
  type DiaryAnalysis,
  type RangeDayCount,
} from '../domain/triggers/analyzeDiary';
import type { DiaryStore } from '../store/diaryStore';
import { useServices } from './useServices';
import { useToday } from './useToday';

export type GetDiaryAnalysis = (dayCount: RangeDayCount) => DiaryAnalysis;

/** One analyzer per diary, shared by every screen until `version` changes. */
const analyzers = new WeakMap<
  DiaryStore,
  { version: string; getAnalysis: GetDiaryAnalysis }
>();

function createAnalyzer(diary: DiaryStore, today: LocalDate): GetDiaryAnalysis {
  const analyses: Partial<Record<RangeDayCount, DiaryAnalysis>> = {};
  return dayCount =>
    (analyses[dayCount] ??= analyzeDiary(diary, today, dayCount));
}

function getAnalyzer(diary: DiaryStore, today: LocalDate): GetDiaryAnalysis {
  const version = [
    today,
    diary.days.revision.getState(),
    diary.recipes.revision.getState(),
  ].join();
  const cached = analyzers.get(diary);
  if (cached?.version === version) {
    return cached.getAnalysis;
  }
  const getAnalysis = createAnalyzer(diary, today);
  analyzers.set(diary, { version, getAnalysis });
  return getAnalysis;
}

/**
 * Returns a function that analyzes a range on first use. Its identity changes
 * with the diary and the date, but only while the screen is focused, so a hidden
 * tab neither renders nor recomputes when an entry is saved.
 */
export function useDiaryAnalysis(): GetDiaryAnalysis {
  const { diary } = useServices().stores;
  const today = useToday();
  const isFocused = useIsFocused();
  useStore(diary.days.revision, revision => isFocused && revision);
  useStore(diary.recipes.revision, revision => isFocused && revision);

  const currentAnalyzer = getAnalyzer(diary, today);
  const [analyzer, setAnalyzer] = useState(() => currentAnalyzer);
  if (isFocused && analyzer !== currentAnalyzer) {
    setAnalyzer(() => currentAnalyzer);
    return currentAnalyzer;
  }
  return analyzer;
}
