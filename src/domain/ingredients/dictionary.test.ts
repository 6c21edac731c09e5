import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { EVIDENCE_GRADES, FLAG_CATEGORIES } from '../scoring/types';
import { getDictionary, getEntryNames } from './dictionary';
import {
  FINDINGS,
  FOOD_ENTRIES,
  FOOD_RULES,
  SKINCARE_ENTRIES,
  SKINCARE_RULES,
  SOURCES,
} from './dictionaryFiles';
import type { DictionaryEntry } from './dictionaryTypes';
import { matchIngredient } from './matchIngredient';
import { createLookupKey, splitNameWords } from './nameWords';
import { parseIngredientList } from './parseIngredientList';

const DICTIONARY_DIRECTORY = path.join(__dirname, '../../../dictionary');
const MAX_LINE_LENGTH = 32;

const textSchema = z.string().regex(/^\S(?:.*\S)?$/);

function createEntrySchema(keys: string[], findingKeys: string[]) {
  const isRating = (key: string) => FINDINGS[key]?.category === 'comedogenic';
  const flagSchema = z.union([
    z.strictObject({
      finding: z.enum(findingKeys.filter(key => !isRating(key))),
      weight: z.int().min(1).max(25),
    }),
    z.strictObject({
      finding: z.enum(findingKeys.filter(isRating)),
      rating: z.int().min(1).max(5),
    }),
  ]);
  const keySchema = z.enum(keys);
  return z
    .strictObject({
      key: z.string().regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
      name: textSchema,
      aliases: z.array(textSchema).optional(),
      description: textSchema.optional(),
      flag: flagSchema.optional(),
      drinkFlag: flagSchema.optional(),
      benefit: textSchema.max(MAX_LINE_LENGTH).optional(),
      countsAs: keySchema.optional(),
      contains: z.array(keySchema).optional(),
      madeFrom: z.array(keySchema).optional(),
      isGeneric: z.literal(true).optional(),
      hasVarieties: z.literal(true).optional(),
    })
    .refine(
      entry => entry.description || !(entry.flag ?? entry.drinkFlag),
      'A flagged entry must have a description',
    );
}

function findDuplicates(values: string[]): string[] {
  return [...values]
    .sort()
    .filter((value, index, sorted) => value === sorted[index - 1]);
}

describe.each([
  {
    kind: 'food',
    entries: FOOD_ENTRIES,
    rules: FOOD_RULES,
    categories: ['igf1', 'glycemic', 'hormonal', 'inflammatory'],
  },
  {
    kind: 'skincare',
    entries: SKINCARE_ENTRIES,
    rules: SKINCARE_RULES,
    categories: ['comedogenic', 'hormonal', 'irritant'],
  },
] as const)('$kind', ({ kind, entries, rules, categories }) => {
  const keys = entries.map(entry => entry.key);
  const patternRules = [...rules.patterns, ...rules.fallbackPatterns];

  test('dictionaryFiles.ts imports every data file', () => {
    const directory = path.join(DICTIONARY_DIRECTORY, kind);
    const storedEntries = readdirSync(directory).flatMap(
      fileName =>
        JSON.parse(
          readFileSync(path.join(directory, fileName), 'utf8'),
        ) as unknown[],
    );
    expect(entries).toHaveLength(storedEntries.length);
  });

  test('every entry follows the schema', () => {
    const findingKeys = Object.entries(FINDINGS)
      .filter(([, finding]) =>
        categories.some(category => category === finding.category),
      )
      .map(([key]) => key);
    const schema = createEntrySchema(keys, findingKeys);
    const errors = entries.flatMap(entry => {
      const { error } = schema.safeParse(entry);
      return error ? [`${entry.key}: ${z.prettifyError(error)}`] : [];
    });
    expect(errors).toEqual([]);
  });

  test('countsAs names an entry of the same flag category with no countsAs', () => {
    const { entriesByKey } = getDictionary()[kind];
    const getCategory = (entry?: DictionaryEntry) =>
      entry?.flag && FINDINGS[entry.flag.finding]?.category;
    const invalidEntries = entries.filter(entry => {
      const target = entry.countsAs && entriesByKey.get(entry.countsAs);
      return (
        target &&
        (target.countsAs || getCategory(target) !== getCategory(entry))
      );
    });
    expect(invalidEntries).toEqual([]);
  });

  test('no name is claimed twice', () => {
    const lookupKeys = entries
      .flatMap(getEntryNames)
      .map(name => createLookupKey(splitNameWords(name)));
    expect(findDuplicates(lookupKeys)).toEqual([]);
  });

  test('every name of a flagged entry survives parsing and matches its entry', () => {
    const vocabulary = getDictionary()[kind];
    const unmatchedNames = entries
      .filter(entry => entry.flag)
      .flatMap(entry =>
        getEntryNames(entry).filter(name => {
          const row = parseIngredientList(`Water, ${name}, Salt`)[1] ?? '';
          return matchIngredient(row, vocabulary).matches[0]?.entry !== entry;
        }),
      );
    expect(unmatchedNames).toEqual([]);
  });

  test('every pattern names an entry', () => {
    expect(patternRules.filter(rule => !keys.includes(rule.key))).toEqual([]);
  });

  test('every pattern has a literal word and only defined word sets', () => {
    const invalidPatterns = patternRules
      .flatMap(rule => rule.names)
      .filter(
        pattern =>
          !/(?:^| )[^*#?{ ]/.test(pattern) ||
          [...pattern.matchAll(/\{(\w+)\}/g)].some(
            ([, setName = '']) => !rules.wordSets[setName],
          ),
      );
    expect(invalidPatterns).toEqual([]);
  });
});

test('keys are unique across food and skincare', () => {
  expect(
    findDuplicates(
      [...FOOD_ENTRIES, ...SKINCARE_ENTRIES].map(entry => entry.key),
    ),
  ).toEqual([]);
});

test('every finding follows the schema and cites a source', () => {
  const findingSchema = z.strictObject({
    category: z.enum(FLAG_CATEGORIES),
    reason: textSchema.max(MAX_LINE_LENGTH),
    explanation: textSchema,
    evidence: z.enum(EVIDENCE_GRADES),
    source: z.enum(Object.keys(SOURCES)),
  });
  expect(
    z.record(z.string(), findingSchema).safeParse(FINDINGS).error,
  ).toBeUndefined();
});

test('every source has a title and an HTTPS address or null', () => {
  const sourceSchema = z.strictObject({
    title: textSchema,
    url: z.url({ protocol: /^https$/ }).nullable(),
  });
  expect(
    z.record(z.string(), sourceSchema).safeParse(SOURCES).error,
  ).toBeUndefined();
});
