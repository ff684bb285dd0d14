import { control, field } from '../support/app';

export const soundsDestructive =
  /^(Delete|Remove(?! from fav)|Erase|Clear(?! search)|Reset|Discard|Uncheck|Archive$|Stop a)/;

async function startOneSecond(page) {
  for (const [name, value] of Object.entries({ Hours: '0', Minutes: '0', Seconds: '1' }))
    await field(page, name).fill(value);
  return control(page, 'Start');
}

/** A screen, then the names to tap in turn. The last is tapped twice. */
export const destructivePaths = [
  ['settings', /^Erase all data$/],
  ['settings', /^Erase all data$/, /^Erase$/],
  ['settings', /^Clear history$/],
  ['settings', /^Clear history$/, /^Clear$/],
  ['calculator', /^History$/, /^3\+1/],
  ['tip', /^Clear inputs$/],
  ['timer', /^Delete$/],
  ['timer', /^Reset$/],
  ['timer', /^Custom time$/, startOneSecond, /^Stop alarm$/],
  ['world-clock', /^Remove [A-Z]/],
  ['countdowns', /^Add countdown$/, /^Save$/],
  ['countdowns', /^Add countdown$/, /^Close$/, /^Discard$/],
  ['countdowns', /Event/, /^Delete$/],
  ['lists', /^Errands 1,/, /^Edit Item 1$/, /^Delete$/],
  ['lists', /^Errands 2,/, /^Clear checked$/],
  ['lists', /^Errands 2,/, /^Uncheck all$/],
  ['lists', /^Errands 2,/, /^More$/, /^Archive$/],
  ['lists', /^Errands 2,/, /^More$/, /^Delete$/],
  ['notes', /^Memo/, /^Delete note$/],
  ['colour-picker', /^Add to palette$/],
  ['palettes', /^Shade/, /^Delete$/],
  ['stopwatch', /^Stop$/, /^Reset$/],
  ['stopwatch', /^Saved runs$/, /^Session/, /^More$/, /^Delete$/],
  ['stopwatch', /^Saved runs$/, /^Session/, /^More$/, /^Continue/, /^Stop and save$/],
];
