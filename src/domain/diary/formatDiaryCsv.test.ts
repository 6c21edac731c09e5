import fc from 'fast-check';
import Papa from 'papaparse';
import {
  createLogEntry,
  createSkinCheck,
} from '../../../dev/testing/diaryFactories';
import { listDatesBackwards } from './calendar';
import { formatDiaryCsv } from './formatDiaryCsv';

const HEADER =
  'Date,Time,Time zone,Type,Product,Brand,Category,Servings,Score,Severity,Cycle day,Tags,Note';
const oats = { name: 'Rolled Oats', brand: 'Greenrow', category: 'food' };

function formatDay({ entries = [], skinCheck = {}, getProduct = () => oats }) {
  return formatDiaryCsv(
    [['2027-03-03', { entries, skinCheck: createSkinCheck(skinCheck) }]],
    getProduct,
  );
}

function parseRows(csv) {
  const { data, errors } = Papa.parse(csv, {
    header: true,
    delimiter: ',',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  expect(errors).toEqual([]);
  return data;
}

test('writes a byte order mark, a header and CRLF-terminated rows', () => {
  const csv = formatDay({
    entries: [createLogEntry({ servings: 1.5 })],
    skinCheck: {
      severity: 0,
      cycleDay: 24,
      tags: ['Stress', 'Travel'],
      note: 'Said "better", maybe',
    },
  });

  expect(csv).toBe(
    `\uFEFF${HEADER}\r\n` +
      '2027-03-03,08:10,UTC-05:00,Ate,Rolled Oats,Greenrow,food,1.5,100,,,,\r\n' +
      '2027-03-03,,,Skin Check,,,,,,0,24,Stress; Travel,"Said ""better"", maybe"\r\n',
  );
});

test('writes only the header for an empty diary', () => {
  expect(formatDay({})).toBe(`\uFEFF${HEADER}\r\n`);
});

test('exports a 120-day log completely, oldest day first', () => {
  const note = '=SUM(A1), "sore"\nbut calmer 🙂';
  const dates = listDatesBackwards('2027-03-03', 120);
  const days = dates.map(date => [
    date,
    {
      entries: [createLogEntry({ at: `${date}T08:10:00-05:00` })],
      skinCheck: createSkinCheck({ severity: 2, note }),
    },
  ]);

  const rows = parseRows(formatDiaryCsv(days, () => oats));

  expect(rows.map(row => [row.Date, row.Product, row.Note])).toEqual(
    dates.reverse().flatMap(date => [
      [date, 'Rolled Oats', ''],
      [date, '', `'${note}`],
    ]),
  );
});

test('keeps a note whose severity is not set', () => {
  expect(parseRows(formatDay({ skinCheck: { note: 'Itchy' } }))).toMatchObject([
    { Severity: '', Note: 'Itchy' },
  ]);
});

test('leaves the servings of skincare and the score of an unrated entry blank', () => {
  const entries = [createLogEntry({ kind: 'applied', scoreAtLog: null })];

  expect(parseRows(formatDay({ entries }))).toMatchObject([
    { Type: 'Applied', Servings: '', Score: '' },
  ]);
});

test('keeps an entry whose product is missing', () => {
  const csv = formatDay({
    entries: [createLogEntry()],
    getProduct: () => undefined,
  });

  expect(parseRows(csv)).toMatchObject([{ Product: 'Unknown product' }]);
});

test.each(['=1+1', '+1', '-1', '@A1', '\t=1', '\r=1', '  =1', '＝1', '=1\n2'])(
  'escapes %j in every text column',
  text => {
    const [entryRow, skinCheckRow] = parseRows(
      formatDay({
        entries: [createLogEntry()],
        skinCheck: { tags: [text], note: text },
        getProduct: () => ({ ...oats, name: text, brand: text }),
      }),
    );

    expect([
      entryRow.Product,
      entryRow.Brand,
      skinCheckRow.Tags,
      skinCheckRow.Note,
    ]).toEqual(Array(4).fill(`'${text}`));
  },
);

test('preserves any note, apart from the escaping apostrophe', () => {
  const unit = fc.constantFrom(...'a,;"\'=\r\n 🙂é');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), note => {
      const [row] = parseRows(formatDay({ skinCheck: { note } }));

      expect([note, `'${note}`]).toContain(row.Note);
    }),
    { seed: 1 },
  );
});
