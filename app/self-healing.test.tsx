import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { SelfHealing } from './self-healing';

const start = jest.fn();
const fail = () => {
  throw new Error('No sound during a call');
};

function Watcher() {
  useEffect(() => void start());
  return <Text>Watching</Text>;
}

const app = () => (
  <SelfHealing>
    <Watcher />
  </SelfHealing>
);

function pass(seconds) {
  for (let step = 0; step < seconds * 2; step += 1) act(() => jest.advanceTimersByTime(500));
}

beforeEach(() => {
  jest.useFakeTimers();
  start.mockReset();
  console.error.mockImplementation(() => undefined);
});
afterEach(() => jest.useRealTimers());

test('a watcher that crashes once is back in half a second', () => {
  start.mockImplementationOnce(fail);
  render(app());
  expect(screen.queryByText('Watching')).toBeNull();
  pass(0.5);
  expect(screen.getByText('Watching')).toBeOnTheScreen();
});

test('a lasting fault is tried ever more seldom, and never given up on', () => {
  start.mockImplementation(fail);
  render(app());
  pass(120);
  expect(start).toHaveBeenCalledTimes(9);
  start.mockReset();
  pass(30);
  expect(screen.getByText('Watching')).toBeOnTheScreen();
});
