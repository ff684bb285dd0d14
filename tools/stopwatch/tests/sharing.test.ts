import fc from 'fast-check';
import { parse } from 'papaparse';
import { createNumberFormatter } from '@/lib/numbers/format';
import { sampleRun, swimSet } from '@/test/support/sample-runs';
import { summaryOf } from '../rules/trend';
import { runsAsCsv } from '../sharing/run-csv';
import { runAsText } from '../sharing/run-text';
import { searchRuns } from '../text/search';

const numbers = createNumberFormatter({ decimal: '.', group: ',' });
const asText = (shared) => runAsText(shared, ({ name }) => name, numbers).split('\n');

const rival = sampleRun({}, [72_000, 144_000], { name: 'Monday' });
const track = sampleRun(
  { lapMetres: 400, targetMs: 72_000 },
  [73_000, { atMs: 143_500, approximate: true }],
  {
    name: 'Track',
    totalMs: 145_000,
  },
);
const race = sampleRun({ kind: 'finish' }, [{ atMs: 372_400, name: 'Zoë' }, 380_600], {
  name: 'Race',
});

test('shared text holds each lap’s change, pace, target and race gap, and the verdict', () => {
  expect(asText({ run: track, rival }).slice(0, 8)).toEqual([
    'Track',
    'Total: 02:25.00',
    '400 m laps · target 1:12',
    'Race against Monday: 1.00 slower',
    '',
    'Lap 1  01:13.00  (01:13.00)  slowest  Pace 3:03 /km  Target: 1.00 behind, total 1.00 behind  Race: 1.00 behind',
    'Lap 2  01:10.50  (02:23.50)  fastest approximate  Change −2.50  Pace 2:56 /km  Target: 1.50 ahead, total 0.50 ahead  Race: 0.50 ahead',
    'Lap 3  00:01.50  (02:25.00)  unfinished',
  ]);
});

test('a group is shared person by person with its rests, and a finish line place by place', () => {
  expect(asText({ run: swimSet({ name: 'Swim' }) }).slice(2, 8)).toEqual([
    'Group · 10 s apart · every 1:30',
    '',
    'Lane 1',
    'Rep 1  01:12.40  (01:12.40)  fastest',
    'Rest  0:17.60',
    'Rep 2  01:14.00  (02:44.00)  slowest  Change +1.60',
  ]);
  expect(asText({ run: race }).slice(4, 9)).toEqual([
    'Place 1  06:12.40  Zoë',
    'Place 2  06:20.60  +8.20',
    '',
    'Finishers: 2',
    'Winner: 06:12.40',
  ]);
});

test('runs of every kind make one CSV, with a row for each lap, rep or place', () => {
  const bare = sampleRun({}, [], { totalMs: 3_723_456 });
  const csv = runsAsCsv(
    [{ run: track, rival }, { run: swimSet() }, { run: race }, { run: bare }],
    numbers,
  );
  const { data, errors } = parse(csv, { header: true });
  const filled = data.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([, cell]) => cell)),
  );
  expect([errors, data.length]).toEqual([[], 3 + 4 + 2 + 1]);
  expect(filled[1]).toEqual({
    Lap: '2',
    'Lap time': '0:01:10.50',
    Split: '0:02:23.50',
    'Lap (s)': '70.50',
    'Split (s)': '143.50',
    Note: 'fastest approximate',
    'Change (s)': '-2.50',
    Pace: '0:02:56',
    'Pace per': 'km',
    'Target gap (s)': '-1.50',
    'Total target gap (s)': '-0.50',
    'Race gap (s)': '-0.50',
    'Race result (s)': '1.00',
    Run: 'Track',
    Date: '2027-01-05 14:02',
    Kind: 'Laps',
    Plan: '400 m laps · target 1:12',
    Total: '0:02:25.00',
  });
  expect(filled[2]).toMatchObject({ Lap: '3', Note: 'unfinished', Run: 'Track' });
  expect(filled[6]).toMatchObject({
    Person: 'Lane 2',
    Lap: '2',
    'Lap (s)': '75.10',
    'Rest before (s)': '13.70',
  });
  expect(filled[8]).toMatchObject({
    Kind: 'Finish line',
    'Lap (s)': '380.60',
    'Gap to winner (s)': '8.20',
  });
  expect(filled[9]).toMatchObject({ Note: 'total', Total: '1:02:03.45' });
});

test.each(['.', ','])(
  'with decimal mark "%s", any name comes back from the CSV as text',
  (decimal) => {
    const names = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('=1+1', '+1', '-1', '@A1', 'a,"b";c', '🏃‍♀️'),
    );
    fc.assert(
      fc.property(names, (name) => {
        const run = sampleRun({ kind: 'group', names: [name] }, [{ atMs: 65_039, name }], { name });
        const csv = runsAsCsv([{ run }], createNumberFormatter({ decimal, group: ' ' }));
        const [row] = parse(csv, { header: true, delimiter: decimal === ',' ? ';' : ',' }).data;
        const safe = /^[=+\-@]/.test(name) ? `'${name}` : name;
        expect([row.Name, row.Person, row.Run]).toEqual([safe, safe, safe]);
        expect([row['Rep time'], row['Rep (s)']]).toEqual([
          `0:01:05${decimal}03`,
          `65${decimal}03`,
        ]);
      }),
      { seed: 14 },
    );
  },
);

test.each([
  ['', 'Track,Swim,Race,Mile,Reps'],
  [' TRA ', 'Track'],
  ['zoe', 'Race'],
  ['lane 2', 'Swim'],
  ['400m', 'Track,Mile,Reps'],
  ['800 metres', 'Track'],
  ['8x400', 'Reps'],
  ['1500', 'Mile'],
  ['1,500 m', 'Mile'],
  ['finish', 'Race'],
  ['%', ''],
])('a search for "%s" finds %s', (search, names) => {
  const runs = [
    track,
    swimSet({ name: 'Swim' }),
    race,
    sampleRun({ lapMetres: 400, raceMetres: 1500 }, [], { name: 'Mile' }),
    sampleRun({ kind: 'repeats', reps: 8, lapMetres: 400 }, [], { name: 'Reps' }),
  ];
  expect(
    searchRuns(runs.map(summaryOf), search, numbers)
      .map((run) => run.name)
      .join(),
  ).toBe(names);
});
