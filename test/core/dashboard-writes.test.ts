import { formatImageUrl } from '@core/dashboards/dashboard-images';
import {
  assertNoConflict,
  countDaysUntilPurge,
  planDashboardSave,
  planStateChange,
} from '@core/dashboards/dashboard-writes';
import { MS_PER_DAY } from '@core/time/calendar';
import { describe, expect, it } from 'vitest';

const NOW_MS = Date.UTC(2026, 5, 15);
const identity = { id: 'sales', workspaceId: 'workspace', ownerId: 'owner' };

const createKpi = (key, datasetId = 'orders') => ({ key, type: 'kpi', datasetId });
const createImage = (key, dashboardId = 'sales') => ({
  key,
  type: 'image',
  imageUrl: formatImageUrl({ dashboardId, imageId: 'photo', partCount: 2 }),
});
const planSave = (widgets, { stored = null, state, viewerFields = {} } = {}) =>
  planDashboardSave({ identity, stored, state, draft: { title: 'Sales', viewerFields, widgets } }, NOW_MS);

describe('planDashboardSave', () => {
  it('stores a new dashboard as revision 1 of a draft', () => {
    expect(planSave([]).dashboard).toMatchObject({ state: 'draft', revision: 1, leadWidget: null });
  });

  it('writes the dashboard and one document per widget', () => {
    const { documents } = planSave([createKpi('a'), createKpi('b')]);
    expect(documents.map(({ path }) => path)).toEqual([
      'dashboards/sales',
      'widgets/sales_0',
      'widgets/sales_1',
    ]);
  });

  it('keeps the stored state and raises the revision', () => {
    const stored = planSave([], { state: 'published' });
    expect(planSave([], { stored }).dashboard).toMatchObject({ state: 'published', revision: 2 });
  });

  it('keeps each widget in its slot when the order changes', () => {
    const stored = planSave([createKpi('a'), createKpi('b')]);
    const { dashboard } = planSave([createKpi('b'), createKpi('a')], { stored });
    expect(dashboard.widgetIds).toEqual(['sales_1', 'sales_0']);
  });

  it('reuses the slot of a removed widget without deleting it', () => {
    const stored = planSave([createKpi('a'), createKpi('b')]);
    const { widgets, deletedPaths } = planSave([createKpi('b'), createKpi('c')], { stored });
    expect(widgets[1]).toMatchObject({ id: 'sales_0', key: 'c', order: 1 });
    expect(deletedPaths).toEqual([]);
  });

  it('deletes a removed image widget with its parts', () => {
    expect(planSave([], { stored: planSave([createImage('a')]) }).deletedPaths).toEqual([
      'widgets/sales_0',
      'dashboards/sales/images/photo_0',
      'dashboards/sales/images/photo_1',
    ]);
  });

  it('keeps an image that a duplicated widget still shows', () => {
    const stored = planSave([createImage('a'), createImage('b')]);
    expect(planSave([createImage('b')], { stored }).deletedPaths).toEqual(['widgets/sales_0']);
  });

  it('never deletes the image of another dashboard', () => {
    const stored = planSave([createImage('a', 'finance')]);
    expect(planSave([], { stored }).deletedPaths).toEqual(['widgets/sales_0']);
  });

  it('uses a leading image as the thumbnail', () => {
    const image = createImage('a');
    expect(planSave([image, createKpi('b')]).dashboard).toMatchObject({
      leadWidget: { type: 'image' },
      thumbnailUrl: image.imageUrl,
    });
  });

  it('passes over a leading heading for the thumbnail', () => {
    expect(planSave([{ key: 'a', type: 'text', title: 'Results' }, createKpi('b')]).dashboard).toMatchObject({
      leadWidget: { type: 'kpi' },
      leadWidgetId: 'sales_1',
    });
  });

  it('lists each dataset once', () => {
    const widgets = [createKpi('a'), createKpi('b', 'stock'), createKpi('c'), createImage('d')];
    expect(planSave(widgets).dashboard.datasetIds).toEqual(['orders', 'stock']);
  });

  it('drops the viewer fields of a dataset that no widget uses', () => {
    const viewerFields = { orders: ['region'], payroll: ['salary'] };
    expect(planSave([createKpi('a')], { viewerFields }).dashboard.viewerFields).toEqual({
      orders: ['region'],
    });
  });

  it('drops undefined options', () => {
    const { widgets } = planSave([{ ...createKpi('a'), options: { target: undefined } }]);
    expect(widgets[0].options).toStrictEqual({});
  });

  it('refuses a 21st widget', () => {
    const widgets = Array.from({ length: 21 }, (_, index) => createKpi(`key${index}`));
    expect(() => planSave(widgets)).toThrow('at most 20 widgets');
  });

  it('refuses a repeated widget key', () => {
    expect(() => planSave([createKpi('a'), createKpi('a')])).toThrow('must be unique');
  });
});

describe('assertNoConflict', () => {
  it('refuses edits based on an older revision', () => {
    expect(() => assertNoConflict({ state: 'draft', revision: 3 }, 2)).toThrow('Someone else saved');
  });

  it('refuses edits to an archived dashboard', () => {
    expect(() => assertNoConflict({ state: 'archived', revision: 3 }, 3)).toThrow('deleted');
  });
});

describe('planStateChange', () => {
  const planChange = (state, archivedAt = null) =>
    planStateChange({ dashboard: { revision: 4, archivedAt }, state, nowMs: NOW_MS }, NOW_MS);

  it('records the time of archiving', () => {
    expect(planChange('archived')).toMatchObject({ archivedAt: NOW_MS, revision: 5 });
  });

  it('restores on day 29', () => {
    expect(planChange('draft', NOW_MS - 29 * MS_PER_DAY)).toMatchObject({ state: 'draft', archivedAt: null });
  });

  it('refuses to restore on day 31', () => {
    expect(() => planChange('draft', NOW_MS - 31 * MS_PER_DAY)).toThrow('deleted');
  });

  it('refuses to publish an archived dashboard', () => {
    expect(() => planChange('published', NOW_MS)).toThrow('deleted');
  });
});

describe('countDaysUntilPurge', () => {
  it.each([
    [-0.01, 30],
    [0, 30],
    [29.5, 1],
    [30, 0],
    [45, 0],
  ])('after %d days gives %i', (elapsedDays, expected) => {
    expect(countDaysUntilPurge(NOW_MS - elapsedDays * MS_PER_DAY, NOW_MS)).toBe(expected);
  });
});
