import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { renderApp } from '../../dev/testing/renderApp';
import type { WorkDetail } from '../services/api/generated';

async function renderPreview(overrides: Partial<WorkDetail> = {}) {
  fakeServer.setRoute('GET /works/work-1', () => createWork(overrides));
  await renderApp('works/work-1/wall');
}

test('states the size without the depth', async () => {
  await renderPreview({ depthCm: 3 });

  expect(await screen.findByText('80 × 60 cm, to scale beside a 200 cm sofa')).toBeOnTheScreen();
});

test('a 4:3 photo of a square work is fitted, not stretched', async () => {
  await renderPreview({ widthCm: 100, heightCm: 100 });
  const scene = await screen.findByLabelText('Surf at Hyeopjae hanging above a sofa');

  fireEvent(scene, 'layout', { nativeEvent: { layout: { width: 390, height: 640 } } });

  expect(screen.getByTestId('wall-work')).toHaveStyle({ width: 150, height: 150 });
  expect(within(scene).UNSAFE_getByType(Image).props.contentFit).toBe('contain');
});

test('pressing a swatch selects that wall color', async () => {
  await renderPreview();

  await userEvent.press(await screen.findByRole('radio', { name: 'Navy wall' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Navy wall');
});

test('a sculpture shows why it has no preview', async () => {
  await renderPreview({ category: 'sculpture', depthCm: 30 });

  expect(await screen.findByText('This work can’t be shown on a wall')).toBeOnTheScreen();
});
