import { defineCallable } from '../platform/callable';
import { removeMetric, saveMetric } from './save-metric';

export const metricFunctions = {
  saveMetric: defineCallable('saveMetric', saveMetric),
  removeMetric: defineCallable('removeMetric', removeMetric),
};
