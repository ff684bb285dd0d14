import initSqlJs from 'sql.js';
import { fillBlanks, find } from './controls';
import { sampleDatabase } from '../../bench/sample-data';
import { readStoredDatabase, storeDatabase } from '../../scripts/browser-database';
import { test as base, expect } from '../support/app';
import { tap } from '../support/touch';

export const sizes = [
  { width: 360, height: 640 },
  { width: 360, height: 740 },
];

const feedUrl = 'https://www.ecb.europa.eu/stats/eurofxref/eurofxref-daily.xml';

/** Runs in the page. Follows the requests to the database's worker. */
function watchDatabase() {
  const traffic = (window.databaseTraffic = { waiting: new Set(), at: 0 });
  function answered({ data }) {
    traffic.waiting.delete(data.id);
    traffic.at = performance.now();
  }
  const { postMessage } = Worker.prototype;
  Worker.prototype.postMessage = function (request, ...rest) {
    this.addEventListener('message', answered);
    traffic.waiting.add(request.id);
    postMessage.call(this, request, ...rest);
  };
}

async function untilSaved(page) {
  await page.waitForTimeout(700);
  await untilDatabaseIdle(page);
}

async function untilDatabaseIdle(page) {
  await page.waitForFunction(() => {
    const { waiting, at } = window.databaseTraffic;
    return waiting.size === 0 && performance.now() - at > 200;
  });
}

export const test = base.extend({
  hasTouch: true,
  standIns: [[feedUrl], { option: true }],
  page: async ({ page }, provide) => {
    await page.route(feedUrl, (route) => route.abort());
    await page.addInitScript(watchDatabase);
    await provide(page);
  },
});

export async function reach(page, step) {
  let target;
  await expect
    .poll(async () => Boolean((target = await find(page, step))), {
      message: `${step.name ?? step} on ${page.url()}`,
      intervals: [50],
    })
    .toBe(true);
  return target;
}

/** From freshly stored data, takes all the steps but the last, and returns that one's control. */
export async function walk(page, data, [screen, ...steps]) {
  await storeDatabase(page, data);
  await page.goto(`/${screen}`);
  // The running strips come last.
  await reach(page, /^Open (stopwatch|kitchen timer)/);
  await untilDatabaseIdle(page);
  let target;
  for (const [index, step] of steps.entries()) {
    if (target) await (target.click?.() ?? page.mouse.click(target.x, target.y));
    // A page that is still being read replaces its controls.
    await untilDatabaseIdle(page);
    // Resume and Reset ignore the first 0.6 s after Stop.
    const previous = steps[index - 1];
    if (previous?.name === 'Stop' || previous?.test?.('Stop')) await page.waitForTimeout(700);
    if (typeof step === 'function') {
      target = await step(page);
      continue;
    }
    await fillBlanks(page);
    await reach(page, step);
    await fillBlanks(page);
    target = await reach(page, step);
  }
  // A tap straight after the last click would itself be a second tap.
  if (steps.length > 1) await page.waitForTimeout(400);
  return target;
}

let busy;

/** The sample data, with two timers and the stopwatch running. */
export async function busyDatabase(page) {
  if (busy) return busy;
  await storeDatabase(page, await sampleDatabase('small'));
  for (const [screen, ...steps] of [
    ['timer', /^30$/, /^30$/],
    ['stopwatch', /^Start$/, /^Lap$/, /^Lap$/],
  ]) {
    await page.goto(`/${screen}`);
    for (const step of steps) {
      await tap(page, await reach(page, step));
      await untilSaved(page);
    }
  }
  busy = await readStoredDatabase(page);
  return busy;
}

// What the clock or chance decides differs between two visits. Only whether it is set counts.
const unrepeatable = /(At|Ms)$|^anchor|Wall$|Mono$|^boot|^remaining/;
const idsAndMoments = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}|\d{13}/g;

async function storedRows(page) {
  await untilSaved(page);
  const database = new (await initSqlJs()).Database(await readStoredDatabase(page));
  const [tables] = database.exec("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = tables.values.flatMap(([table]) =>
    database.exec(`SELECT * FROM "${table}"`).flatMap(({ columns, values }) =>
      values.map((row) => {
        const cells = row.map((cell, index) =>
          unrepeatable.test(columns[index]) || table === 'pickerEntries' ? cell !== null : cell,
        );
        return `${table} ${JSON.stringify(cells).replace(idsAndMoments, '#')}`;
      }),
    ),
  );
  database.close();
  return rows.sort();
}

/** At each size, a double tap at the end of the path must store what one tap stores. */
export async function expectSameAsOneTap(page, data, path, viewports = sizes) {
  const rowsAfter = async (times) => {
    await tap(page, await walk(page, data, path), { times });
    return storedRows(page);
  };
  await page.setViewportSize(viewports[0]);
  const once = await rowsAfter(1);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    const title = `${path.map((step) => step.name ?? step).join(' › ')}, ${viewport.height} high`;
    expect.soft(await rowsAfter(2), title).toEqual(once);
  }
}
