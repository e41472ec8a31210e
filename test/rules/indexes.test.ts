// The emulator runs any query, whereas production refuses one that has no index.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

/** Every query with a range filter, a sort or a sum: its collection, its equality fields and its ordered field. */
const ORDERED_QUERIES = [
  ['dashboards', [], 'archivedAt'],
  ['datasetJobs', [], 'expiresAt'],
  ['datasets', [], 'archivedAt'],
  ['datasets', ['workspaceId'], 'byteCount'],
  ['images', ['workspaceId'], 'byteCount'],
  ['loads', [], 'createdAt'],
  ['loads', [], 'version'],
  ['loads', ['lineageId'], 'endPosition'],
  ['rows', [], 'position'],
  ['unreferencedRuns', [], 'expiresAt'],
  ['uploadChunks', [], 'expiresAt'],
  ['uploads', [], 'expiresAt'],
];

/** Firestore serves any combination of equality filters by merging single-field indexes. */
const EQUALITY_FIELDS_BY_COLLECTION = {
  batches: ['contentDigest'],
  bookmarks: ['dashboardId', 'userId', 'workspaceId'],
  dashboards: ['datasetIds', 'ownerId', 'state', 'workspaceId'],
  datasetJobs: ['datasetId'],
  datasets: ['workspaceId'],
  datasetVersions: ['workspaceId'],
  globalFilters: ['workspaceId'],
  invites: ['workspaceId'],
  loaderKeys: ['createdBy', 'datasetId'],
  members: ['role', 'userId', 'workspaceId'],
  segments: ['runId'],
  uploadChunks: ['uploadId', 'workspaceId'],
  widgets: ['dashboardId', 'datasetId'],
  workspaces: ['createdBy', 'isDeleted'],
};

const EQUALITY_FILTER = /\bwhere\(\s*'([\w.]+)',\s*'(?:==|in|array-contains)'/g;
const RANGE_FILTER_OR_SORT =
  /\bwhere\(\s*'([\w.]+)',\s*'(?!==|in'|array-contains')|\borderBy\(\s*'([\w.]+)'/g;

function matchFields(statement, pattern) {
  return [...new Set(Array.from(statement.matchAll(pattern), (match) => match[1] ?? match[2]))];
}

/** The fields that each statement of the app and the server filters or sorts by. */
function findSourceQueries() {
  return ['src', 'functions/src']
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => join(directory, name)))
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) =>
      readFileSync(path, 'utf8')
        .split(';')
        .map((statement) => ({
          path,
          equalityFields: matchFields(statement, EQUALITY_FILTER),
          orderedFields: matchFields(statement, RANGE_FILTER_OR_SORT),
        })),
    )
    .filter(({ equalityFields, orderedFields }) => equalityFields.length + orderedFields.length > 0);
}

function isListed({ equalityFields, orderedFields }) {
  if (orderedFields.length === 0) {
    const listedFields = Object.values(EQUALITY_FIELDS_BY_COLLECTION).flat();
    return equalityFields.every((field) => listedFields.includes(field));
  }
  return ORDERED_QUERIES.some(
    ([, listedFields, orderedField]) =>
      listedFields.join() === equalityFields.join() && orderedField === orderedFields.join(),
  );
}

function hasIndex(collection, fieldPaths) {
  const isOnCollection = ({ collectionGroup }) => collectionGroup === collection;
  if (fieldPaths.length === 1) {
    const override = fieldOverrides
      .filter(isOnCollection)
      .find(({ fieldPath }) => fieldPath === fieldPaths[0]);
    return !override || override.indexes.length > 0;
  }
  return indexes
    .filter(isOnCollection)
    .some(({ fields }) => fields.map(({ fieldPath }) => fieldPath).join() === fieldPaths.join());
}

test('the scan finds a query that spans several lines', () => {
  expect(findSourceQueries()).toContainEqual(
    expect.objectContaining({ equalityFields: ['lineageId'], orderedFields: ['endPosition'] }),
  );
});

test('every query in the source is listed in this file', () => {
  expect(findSourceQueries().filter((query) => !isListed(query))).toEqual([]);
});

test.each(ORDERED_QUERIES)(
  '%s filtered by %j and ordered by %s has an index',
  (collection, equalityFields, orderedField) => {
    expect(hasIndex(collection, [...equalityFields, orderedField])).toBe(true);
  },
);

test.each(Object.entries(EQUALITY_FIELDS_BY_COLLECTION))(
  '%s has an index on each of %j',
  (collection, fields) => {
    expect(fields.filter((field) => !hasIndex(collection, [field]))).toEqual([]);
  },
);

test.each(['invites', 'quotaVersions', 'rateLimits', 'removals', 'signInCodes', 'signInTickets'])(
  'expired %s, which no function purges, have a TTL policy',
  (collectionGroup) => {
    expect(fieldOverrides).toContainEqual({
      collectionGroup,
      fieldPath: 'expiresAt',
      ttl: true,
      indexes: [],
    });
  },
);
