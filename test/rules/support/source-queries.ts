// Finds the Firestore queries in the source text of the app and the server.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const EQUALITY_FILTER = /\bwhere\(\s*'([\w.]+)',\s*'(?:==|in|array-contains(?:-any)?)'/g;
const ORDERED_FIELD =
  /\b(?:where(?=\(\s*'[\w.]+',\s*'(?:[<>!]|not-in))|orderBy|AggregateField\.\w+)\(\s*'([\w.]+)'/g;
/** The `where` property of one of the app's `QuerySource` objects: a variable, or object literals. */
const WHERE_PROPERTY = /\bwhere: (?:(\w+)(?=,| \})|((?:[^{};,<]*\{[^}]*\})(?:\s*: \{[^}]*\})?))/g;
const OBJECT_KEY = /[{,]\s*(\w+)/g;
/** A function that only returns a collection or a query. */
const QUERY_HELPER = /function (\w+)\([^{;]*\{\s*return ([^;]*\.(?:collection|where)\([^;]*);/g;

function matchGroups(text, pattern) {
  return [...new Set(Array.from(text.matchAll(pattern), (match) => match[1]))];
}

export function readSourceFiles() {
  return ['src', 'functions/src']
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((name) => join(directory, name)))
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => ({ path, text: readFileSync(path, 'utf8') }));
}

function inlineHelpers(text, helperBodies) {
  return text.replace(/\b\w+(?=\()/g, (name) =>
    helperBodies.has(name) ? inlineHelpers(helperBodies.get(name), helperBodies) : name,
  );
}

function listWherePropertyFields(statement, fileText) {
  return Array.from(statement.matchAll(WHERE_PROPERTY)).flatMap(([, variableName, literals]) => {
    const objects = literals ?? fileText.match(new RegExp(`const ${variableName} = ([^;]*)`))?.[1] ?? '';
    return matchGroups(objects, OBJECT_KEY);
  });
}

/** Every quoted word outside a filter, which includes the name of each collection. */
function listQuotedNames(text) {
  return matchGroups(text.replace(/\b(where|orderBy)\([^)]*\)/g, '').replace(WHERE_PROPERTY, ''), /'(\w+)'/g);
}

/** One entry per statement that filters, sorts or sums. If it names no collection, any in its file may be meant. */
export function findQueries(files) {
  const helperBodies = new Map(
    files.flatMap(({ text }) => Array.from(text.matchAll(QUERY_HELPER), (match) => match.slice(1))),
  );
  return files
    .flatMap(({ path, text }) => {
      const fileText = inlineHelpers(text, helperBodies);
      return fileText.split(';').map((statement) => {
        const quotedNames = listQuotedNames(statement);
        return {
          path,
          candidateCollections: quotedNames.length > 0 ? quotedNames : listQuotedNames(fileText),
          queryScope: statement.includes('collectionGroup(') ? 'COLLECTION_GROUP' : 'COLLECTION',
          equalityFields: [
            ...matchGroups(statement, EQUALITY_FILTER),
            ...listWherePropertyFields(statement, text),
          ],
          orderedFields: matchGroups(statement, ORDERED_FIELD),
          order: statement.includes("'desc'") ? 'DESCENDING' : 'ASCENDING',
        };
      });
    })
    .filter(({ equalityFields, orderedFields }) => equalityFields.length + orderedFields.length > 0);
}
