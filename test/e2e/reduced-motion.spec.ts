import { expect } from '@playwright/test';
import { getButton } from '@test/support/browser/controls';
import { createKpiDashboard } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { stallQueries } from '@test/support/browser/network';
import { openApp } from '@test/support/browser/sign-in';

const RECORDING_DURATION_MS = 1_000;
/** Without an animation, an element is drawn closed and then open, each before and after it is measured. */
const MAX_STATIC_STATE_COUNT = 4;

/** Runs in the page. Collects the transform and opacity that each element has in each frame. */
function startRecording() {
  const recording = { statesByElement: new Map(), frameId: 0 };
  function recordFrame() {
    for (const element of document.querySelectorAll('[style*=transform], [style*=opacity]')) {
      const { transform, opacity } = getComputedStyle(element);
      const states = recording.statesByElement.get(element) ?? new Set();
      recording.statesByElement.set(element, states.add(`${transform} ${opacity}`));
    }
    recording.frameId = requestAnimationFrame(recordFrame);
  }
  recordFrame();
  return recording;
}

/** Returns the highest number of states that any element has during and just after `action`. */
async function countStates(page, action) {
  const recording = await page.evaluateHandle(startRecording);
  await action();
  await page.waitForTimeout(RECORDING_DURATION_MS);
  return recording.evaluate(({ statesByElement, frameId }) => {
    cancelAnimationFrame(frameId);
    return Math.max(0, ...[...statesByElement.values()].map(({ size }) => size));
  });
}

test('nothing slides or pulses under reduced motion', { tag: '@motion' }, async ({ page, team }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await createKpiDashboard(team, ['Total'], { isPublished: false });
  await openApp(page, team.analyst);
  await page.getByText('No published dashboards').waitFor();
  // An unanswered query keeps the filter sheet's skeleton on the screen.
  await stallQueries(page);

  const transitions = [
    ['menu', 'Open menu', page.getByRole('navigation')],
    ['navigation from the menu', 'Dashboards', getButton(page, 'Actions for Sales')],
    ['sheet', 'Actions for Sales', page.getByRole('dialog').getByRole('heading')],
    ['toast', 'Duplicate', page.getByRole('status')],
    ['navigation from a list', /^Sales \(copy\)/, page.getByRole('region', { name: 'Total' })],
    ['skeleton', 'Filters', getButton(page, 'Apply')],
  ];
  for (const [name, buttonName, result] of transitions) {
    const stateCount = await countStates(page, async () => {
      await getButton(page, buttonName).tap();
      await expect(result).toBeInViewport();
    });
    expect.soft(stateCount, `state count of ${name}`).toBeLessThanOrEqual(MAX_STATIC_STATE_COUNT);
  }
});

test('a loading widget does not spin under reduced motion', { tag: '@motion' }, async ({ page, team }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const dashboardId = await createKpiDashboard(team, ['Total']);
  await stallQueries(page);
  await openApp(page, team.viewer, { path: `/dashboards/${dashboardId}` });

  await expect(page.getByRole('region', { name: 'Total' }).getByRole('progressbar')).toBeVisible();
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
});
