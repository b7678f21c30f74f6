import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/pressButton';
import { expectLastSearch, renderExplore } from '../../../dev/testing/workSearch';

async function pressOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

beforeEach(async () => {
  await renderExplore();
  await pressButton('Filters');
});

test('Show works searches with the chosen filters', async () => {
  await pressOption('Auction');
  await fillField('Minimum price', '40000');
  await fillField('Maximum price', '₩600,000');
  await pressOption('40–100 cm');
  await pressOption('Blue');

  await pressButton('Show works');

  await expectLastSearch({
    saleType: 'auction',
    minPrice: '40000',
    maxPrice: '600000',
    size: 'medium',
    color: 'blue',
  });
});

test('Fit my wall searches with a maximum width and height', async () => {
  await pressButton('Fit my wall…');
  await fillField('Maximum width', '120 cm');
  await fillField('Maximum height', '80');

  await pressButton('Show works');

  await expectLastSearch({ maxWidthCm: '120', maxHeightCm: '80' });
});

test('a fractional wall width is not rounded', async () => {
  await pressButton('Fit my wall…');
  await fillField('Maximum width', '116.5㎝');

  await pressButton('Show works');

  await expectLastSearch({ maxWidthCm: '116.5' });
});

test('a wall width in meters shows an error', async () => {
  await pressButton('Fit my wall…');
  await fillField('Maximum width', '1.2 m');

  await pressButton('Show works');

  expect(await screen.findByText('Enter a length in cm.')).toBeOnTheScreen();
});

test('a wall width of 0 shows an error', async () => {
  await pressButton('Fit my wall…');
  await fillField('Maximum width', '0');

  await pressButton('Show works');

  expect(await screen.findByText('Enter at least 1.')).toBeOnTheScreen();
});

test('a maximum below the minimum price shows an error', async () => {
  await fillField('Minimum price', '60000');
  await fillField('Maximum price', '40000');

  await pressButton('Show works');

  expect(await screen.findByText('This is below the minimum price.')).toBeOnTheScreen();
});

test('pressing the selected color deselects it', async () => {
  await pressOption('Blue');

  await pressOption('Blue');

  expect(screen.getByRole('radio', { name: 'Blue' })).not.toBeChecked();
});

test('removing a chip keeps the other filters', async () => {
  await pressOption('Blue');
  await pressOption('Over 100 cm');
  await pressButton('Show works');

  await pressButton('Remove Blue');

  await expectLastSearch({ size: 'large' });
});

test('closing without Show works discards the changes', async () => {
  await pressOption('Blue');

  await pressButton('Close');
  await pressButton('Filters');

  expect(await screen.findByRole('radio', { name: 'Blue' })).not.toBeChecked();
});
