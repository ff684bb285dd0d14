import { expect, field, press, result, test } from './support/app';
import { expectSoundLook, setTextScale } from './support/look';

const forms = [
  {
    id: 'discount',
    values: { Price: '1234567,89', Discount: '20', 'Second discount': '10', Tax: '19' },
    answer: '1.057.777,77',
  },
  {
    id: 'percentage',
    mode: ['% change', 'tab'],
    values: { From: '1200,5', To: '300' },
    answer: '−75,0104%',
  },
  {
    id: 'loan',
    mode: ['Years', 'radio'],
    values: { Principal: '999.999.999', 'Annual rate': '3,875', Term: '40' },
    answer: '4.101.980,64',
  },
  {
    id: 'bmi',
    mode: ['Imperial', 'radio'],
    values: { Height: '5', Inches: '10,5', Weight: '120' },
    answer: '17,0',
  },
];

test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 }, colorScheme: 'dark' });

for (const { id, mode, values, answer } of forms) {
  test(`${id} answers with a decimal comma, and looks sound when full`, async ({ page }) => {
    await setTextScale(page, 2);
    await page.goto(`/${id}`);
    if (mode) await press(page, ...mode);
    for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
    await expect(result(page)).toHaveText(answer);
    await expectSoundLook(page);
  });
}
