import { fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { sampleDatabase } from '@/bench/sample-data';
import { tools } from '@/tools/registry';
import { openApp, wait } from './support/app';
import { disk } from './support/native/sqlite';
import { oddTexts, signsOfTrouble } from './support/odd-text';

const steps = 20;

let filled;
beforeAll(async () => {
  filled = await sampleDatabase('small');
});

// Going back would spend the walk on Home.
const controls = () =>
  screen
    .queryAllByLabelText(/^(?!Back$)./)
    .filter(({ type, props }) => type === 'TextInput' || props.onClick);

test.each(tools.map(({ id }, seed) => [id, seed]))(
  'a random walk through %s ends well',
  async (id, seed) => {
    disk.replace(filled);
    await openApp(id);
    const numbers = fc.noBias(fc.nat(10_000));
    for (const [which, choice] of fc.sample(fc.tuple(numbers, numbers), { seed, numRuns: steps })) {
      const found = controls();
      const control = found[which % found.length];
      if (control.type === 'TextInput')
        fireEvent.changeText(control, oddTexts[choice % oddTexts.length]);
      else fireEvent.press(control);
      await wait(50);
      expect(screen.queryAllByText(signsOfTrouble)).toHaveLength(0);
    }
  },
);
