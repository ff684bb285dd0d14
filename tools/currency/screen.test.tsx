import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  field,
  openApp,
  press,
  restartApp,
  result,
  select,
  settle,
  type,
  wait,
} from '@/test/support/app';
import { ecbFeed, feedUrl } from '@/test/support/ecb-feed';
import { setLocale } from '@/test/support/native/locale';
import { network } from '@/test/support/native/network';

const noRates = 'No rates yet — tap Refresh while online';
const failed = "Couldn't update rates";
const shows = (text) => screen.queryByText(text) !== null;
const setConnected = (connected) => act(() => network.setConnected(connected));

beforeEach(() => setLocale('en-US'));

async function refresh(respond = (request) => request.answer(ecbFeed())) {
  await press('Refresh');
  await respond(network.requests.at(-1));
  await settle();
}
const refreshWith = (rates) => refresh((request) => request.answer(ecbFeed(rates)));

async function openWithRates() {
  await openApp('currency');
  await refresh();
  await type('Amount', '100');
}

test('acceptance 3: offline on a fresh install there are no rates, and Refresh says why', async () => {
  setConnected(false);
  await openApp();
  await press('Currency');
  expect(shows(noRates)).toBe(true);
  expect(shows("You're offline")).toBe(false);
  await press('Refresh');
  expect(shows("You're offline")).toBe(true);
  expect(network.requests).toEqual([]);

  setConnected(true);
  expect(shows("You're offline")).toBe(false);
});

test('acceptance 4: rates fetched online still convert offline, with the label', async () => {
  await openApp();
  await press('Currency');
  await refresh();
  expect(shows('Rates from Jan 5, 2027')).toBe(true);

  setConnected(false);
  await restartApp('currency');
  await type('Amount', '100');
  expect(result()).toHaveTextContent('125.00');
  expect(shows('Rates from Jan 5, 2027, offline')).toBe(true);
});

test('the only request is one per tap, without cookies, and NetInfo sends no probe', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network in tests'));
  await openApp('currency');
  setConnected(true);
  await wait(120_000);
  expect(network.requests).toEqual([]);
  await press('Refresh');
  expect(shows('Updating rates…')).toBe(true);
  await refresh();
  expect(network.requests).toHaveLength(1);
  expect(network.requests[0]).toMatchObject({
    method: 'GET',
    url: feedUrl,
    withCredentials: false,
  });
  expect(probe).not.toHaveBeenCalled();
});

test.each([true, null])('Refresh asks afresh, and tries when the answer is %s', async (state) => {
  setConnected(false);
  await openApp('currency');
  network.setConnected(state, { silently: true });
  await refresh();
  expect(shows('Rates from Jan 5, 2027')).toBe(true);
});

test.each([
  ['a login page', (request) => request.answer('<html><body>Sign in</body></html>')],
  ['an empty reply', (request) => request.answer('')],
  ['a cut-off reply', (request) => request.answer(ecbFeed({ USD: '9' }).slice(0, -30))],
  ['a zero rate', (request) => request.answer(ecbFeed({ USD: '9', GBP: '0' }))],
  ['a refusal', (request) => request.answer(ecbFeed({ USD: '9' }), 503)],
  ['a dropped connection', (request) => request.fail()],
  ['a reply that passes 1 MB', (request) => request.receive(1_000_000)],
])('%s keeps the rates, until a retry works', async (_, respond) => {
  await openWithRates();
  await refresh(respond);
  expect(shows(failed)).toBe(true);
  expect(shows('Rates from Jan 5, 2027')).toBe(true);
  expect(result()).toHaveTextContent('125.00');

  await refreshWith({ USD: '1.3' });
  expect(shows(failed)).toBe(false);
  expect(result()).toHaveTextContent('130.00');
});

test('a reply that trickles is dropped after 10 seconds', async () => {
  await openApp('currency');
  await press('Refresh');
  await wait(9999);
  network.requests[0].receive(100);
  expect(shows(failed)).toBe(false);
  await wait(1);
  expect(shows(failed)).toBe(true);
  expect(network.requests[0].aborted).toBe(true);
});

test('a typed rate works before any fetch, both ways, until the next good refresh', async () => {
  await openApp('currency');
  await type('Amount', '3000000');
  expect(result()).toHaveTextContent('');
  await type('Rate', '3');
  expect(result()).toHaveTextContent('9,000,000.00');
  expect(shows('Manual rate: 1 EUR = 3 USD')).toBe(true);
  await press('Swap');
  expect(field('Rate')).toHaveDisplayValue('0.3333333');
  expect(result()).toHaveTextContent('1,000,000.00');

  await restartApp('currency');
  await press('Swap');
  await type('Amount', '100');
  await refresh((request) => request.fail());
  expect(result()).toHaveTextContent('300.00');
  await type('Rate', '4');
  await refresh();
  expect(result()).toHaveTextContent('125.00');
  expect(field('Rate')).toHaveDisplayValue('');
  expect(shows(/Manual rate/)).toBe(false);
});

test('a typed rate overrides only its pair, and clearing it brings the feed’s back', async () => {
  await openWithRates();
  await type('Rate', '2');
  await select('To', 'Japanese yen (JPY)');
  expect(result()).toHaveTextContent('16,050');
  await select('To', 'US dollar (USD)');
  expect(result()).toHaveTextContent('200.00');
  await type('Rate', '');
  expect(result()).toHaveTextContent('125.00');
});

test.each([
  ['Rate', '0', 'The rate must be more than 0'],
  ['Rate', 'abc', 'Enter a number, such as 12.5'],
  ['Amount', '-5', 'The amount cannot be negative'],
])('%s "%s" gets words and no answer', async (label, text, message) => {
  await openWithRates();
  await type(label, text);
  expect(shows(message)).toBe(true);
  expect(field(label)).toHaveDisplayValue(text);
  expect(result()).toHaveTextContent('');
});

test('a currency that only the feed knows converts, and gets a message once dropped', async () => {
  await openWithRates();
  await refreshWith({ USD: '1.25', HRK: '7.5' });
  await select('To', 'HRK');
  expect(result()).toHaveTextContent('750.00');

  await refresh();
  expect(shows(/^The latest rates have no HRK/)).toBe(true);
  expect(result()).toHaveTextContent('');
  await select('To', 'Pound sterling (GBP)');
  expect(result()).toHaveTextContent('80.00');
});

test('starts on the pair in Settings, and a typed rate stands in for a missing one', async () => {
  await openApp('settings');
  await select('Currency from', 'Swiss franc (CHF)');
  await restartApp('currency');
  await refresh();
  expect(shows(/^The latest rates have no CHF/)).toBe(true);
  await type('Amount', '10');
  await type('Rate', '1.1');
  expect(shows(/^The latest rates/)).toBe(false);
  expect(result()).toHaveTextContent('11.00');
});

test('reads and writes a decimal comma', async () => {
  setLocale('de-DE');
  await openWithRates();
  await type('Amount', '1.000,40 €');
  expect(result()).toHaveTextContent('1.250,50');
  await type('Rate', '1,5');
  expect(result()).toHaveTextContent('1.500,60');
  await restartApp('currency');
  expect(field('Rate')).toHaveDisplayValue('1,5');
});

test('a refused rate leaves the earlier one, not its own valid start', async () => {
  await openWithRates();
  await type('Rate', '2');
  fireEvent(field('Rate'), 'blur');
  for (const text of ['', '1', '1.', '1..', '1..2', '1..25']) await type('Rate', text);
  expect(field('Rate')).toHaveDisplayValue('1..25');
  expect(result()).toHaveTextContent('');
  await restartApp('currency');
  expect(field('Rate')).toHaveDisplayValue('2');
  expect(result()).toHaveTextContent('200.00');
});

test('a rate that could be read two ways gets both readings and no answer', async () => {
  setLocale('de-DE');
  await openWithRates();
  await type('Rate', '1.085');
  expect(shows('That could be 1085 or 1,085. Type the one you mean.')).toBe(true);
  expect(result()).toHaveTextContent('');
});

test('the Rate field follows a refresh that was started on an earlier visit', async () => {
  await openWithRates();
  await press('Refresh');
  await press('Back');
  await press(/^Currency/);
  await type('Rate', '2');
  network.requests.at(-1).answer(ecbFeed());
  await settle();
  expect(field('Rate')).toHaveDisplayValue('');
  expect(result()).toHaveTextContent('125.00');
});

test('an amount may carry its own code, but not another', async () => {
  await openWithRates();
  await type('Amount', 'USD 1,200.20');
  expect(shows('Enter it in EUR, not “USD”')).toBe(true);
  await press('Swap');
  expect(result()).toHaveTextContent('960.16');
});

test('a currency that the feed lacks asks for a rate, which a refresh keeps', async () => {
  await openWithRates();
  await select('To', 'Vietnamese dong (VND)');
  expect(shows('The latest rates have no VND. Type a rate.')).toBe(true);
  await type('Rate', '30000');
  await refresh();
  expect(result()).toHaveTextContent('3,000,000');
  await restartApp('currency');
  expect(result()).toHaveTextContent('3,000,000');
});
