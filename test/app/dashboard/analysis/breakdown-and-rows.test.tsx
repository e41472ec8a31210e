import { screen } from '@testing-library/react-native';

import { setOffline } from '@test/app/support/render';
import { filterIn } from '@test/engine/support/run-widget';

import { pressControl } from '../../components/datasets/support';
import { pressButtons, renderWidget } from './support';

const BY_REGION = { type: 'bar', dimension: 'region' };

describe('Break down by', () => {
  it('leaves out the field that the bar has fixed', async () => {
    await renderWidget(BY_REGION);

    await pressButtons(/^South: 800/, 'Break down by');

    expect(await screen.findByRole('radio', { name: 'product' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'region' })).toBeNull();
  });

  it('opens the groups inside Other', async () => {
    await renderWidget({ ...BY_REGION, options: { topCount: 2 } });

    await pressButtons(/^Other: 390/, 'Break down by');

    expect(await screen.findByRole('button', { name: /^West: 370/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^\(Blank\): 20/ })).toBeOnTheScreen();
  });

  it('drills into both the bar and the group inside it', async () => {
    await renderWidget(BY_REGION);
    await pressButtons(/^South: 800/, 'Break down by');
    await pressControl('product', 'radio');

    await pressButtons(/^Tea: 460/, 'Drill down');

    expect(await screen.findByRole('button', { name: 'South: 460, 100%' })).toBeOnTheScreen();
  });

  it('says that a field which was not viewed is unavailable offline', async () => {
    await renderWidget(BY_REGION);
    await pressButtons(/^South: 800/, 'Break down by');
    await screen.findByText('Amount: 800');
    await setOffline(true);

    await pressControl('cost', 'radio');

    expect(await screen.findByText('Not available offline')).toBeOnTheScreen();
  });
});

describe('See rows', () => {
  it('names the filters behind the number and repeats it from its rows', async () => {
    await renderWidget({ ...BY_REGION, localFilters: [filterIn('product', 'Tea')] });

    await pressButtons(/^South: 460/, 'See rows');

    expect(await screen.findByText('Amount: 460 · 2 rows')).toBeOnTheScreen();
    expect(screen.getByText('product: Tea · region: South')).toBeOnTheScreen();
  });

  it('returns to the first page when the order changes', async () => {
    const rows = Array.from({ length: 51 }, (_unused, index) => [
      `A-${index}`,
      '2026-06-01',
      'South',
      'Tea',
      1,
      0,
    ]);
    await renderWidget(BY_REGION, { rows });
    await pressButtons(/^South: 51/, 'See rows', 'Next page');
    await screen.findByText('51–51 of 51');

    await pressButtons('Sort by order');

    expect(await screen.findByText('1–50 of 51')).toBeOnTheScreen();
  });
});
