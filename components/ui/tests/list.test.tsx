import { act, fireEvent, render, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { createRef } from 'react';
import { land } from '@/test/support/touch';
import { List } from '../list';
import { createRowLayout } from '../row-layout';
import { Text } from '../text';

const rows = Array.from({ length: 5000 }, (_, id) => ({ id }));
const [rowHeight, height] = [56, 600];
const end = rows.length * rowHeight - height;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function scrollTo(y) {
  const list = screen.getByTestId('list');
  const contentSize = { width: 390, height: rows.length * rowHeight };
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height } } });
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize,
      layoutMeasurement: { width: 390, height },
    },
  });
  act(() => jest.advanceTimersByTime(100));
}

test('the thumb drags to the last of 5,000 rows, which is drawn without those before it', () => {
  const ref = createRef();
  render(
    <List
      ref={ref}
      testID="list"
      data={rows}
      renderItem={({ item }) => <Text>Row {item.id}</Text>}
    />,
  );
  const jump = jest.spyOn(ref.current, 'scrollToOffset');
  scrollTo(10);
  land(screen.getByTestId('scroll-thumb', { includeHiddenElements: true })).move(0, height);
  expect(jump).toHaveBeenLastCalledWith({ offset: end, animated: false });
  scrollTo(end);
  expect(screen.getByText('Row 4999')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Row/).length).toBeLessThan(80);
});

test('rows lie end to end under the header, each as high as it was measured', () => {
  const keys = Array.from({ length: 30 }, (_, index) => `row ${index}`);
  const measurement = fc.tuple(fc.constantFrom(...keys), fc.integer({ min: 1, max: 300 }));
  fc.assert(
    fc.property(fc.array(measurement), (measurements) => {
      const layout = createRowLayout();
      layout.measureHeader(40);
      for (const [key, measured] of measurements) {
        layout.measureRow(key, measured);
        expect(layout.placeOf(keys, keys.indexOf(key)).length).toBe(measured);
      }
      let top = 40;
      keys.forEach((_, index) => {
        const { offset, length } = layout.placeOf(keys, index);
        expect(offset).toBeCloseTo(top);
        top += length;
      });
    }),
  );
});
