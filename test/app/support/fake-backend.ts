import { act } from '@testing-library/react-native';

import { DomainError } from '@core/errors/domain-error';
import { storedWidgetSchema } from '@core/widgets/stored-widgets';

import * as callServerModule from '@/lib/call-server';
import * as liveSources from '@/services/live-sources';
import * as portalService from '@/services/portal';

function meetsConstraints(document, constraints) {
  return Object.entries(constraints).every(([field, value]) =>
    Array.isArray(value) ? value.some((item) => document[field]?.includes(item)) : document[field] === value,
  );
}

function matchesSource(document, source) {
  if ('id' in source) return document.id === source.id;
  return (source.anyOf ?? [{}]).some((alternative) =>
    meetsConstraints(document, { ...source.where, ...alternative }),
  );
}

function refuseQuery() {
  throw new DomainError('serverFault');
}

function serializeRefusal(error) {
  if (error instanceof DomainError) return { error: error.serialize() };
  throw error;
}

/**
 * Replaces Firestore's listeners and the callable functions.
 *
 * - `documents`: by collection, a list of documents with their `id`.
 * - `callables`: by name, a function from input to output.
 * - `answerQuery`: answers one request of an `aggregate` batch, or throws a `DomainError`.
 */
export function installFakeBackend({ documents = {}, callables = {}, answerQuery = refuseQuery }) {
  const collections = { ...documents };
  const listeners = new Set();

  function sendSnapshot({ source, observer }) {
    const matches = (collections[source.collection] ?? [])
      .filter((document) => matchesSource(document, source))
      .map((document) => source.schema.parse(document));
    observer.onServerData('id' in source ? (matches[0] ?? null) : matches);
  }

  jest.spyOn(liveSources, 'listenToSource').mockImplementation((source, observer) => {
    const listener = { source, observer };
    listeners.add(listener);
    sendSnapshot(listener);
    return () => listeners.delete(listener);
  });

  const fetchWidgets = jest
    .spyOn(portalService, 'fetchWidgets')
    .mockClear()
    .mockImplementation(async (dashboardId) =>
      (collections.widgets ?? [])
        .filter((widget) => widget.dashboardId === dashboardId)
        .map((widget) => storedWidgetSchema.parse(widget)),
    );

  const handlers = {
    aggregate: async (input) => {
      if (!input.requests) return answerQuery(input);
      const outcomes = input.requests.map((request) =>
        Promise.resolve(request).then(answerQuery).catch(serializeRefusal),
      );
      return { results: await Promise.all(outcomes) };
    },
    ...callables,
  };
  const callServer = jest
    .spyOn(callServerModule, 'callServer')
    .mockClear()
    .mockImplementation(async (name, input) => handlers[name](input));

  return {
    callServer,
    fetchWidgets,
    listSources: () => [...listeners].map(({ source }) => source),
    /** Replaces a collection's documents without a snapshot, so only a new listener sees them. */
    setDocumentsSilently: (collection, newDocuments) => {
      collections[collection] = newDocuments;
    },
    /** Ends each listener whose source has the properties in `where`, as an error in Firestore does. */
    failListeners: (where, reason) =>
      act(async () => {
        for (const listener of [...listeners].filter(({ source }) => matchesSource(source, { where }))) {
          listeners.delete(listener);
          listener.observer.onError(new DomainError(reason));
        }
      }),
    /** Replaces a collection's documents and notifies its listeners. */
    setDocuments: (collection, newDocuments) =>
      act(async () => {
        collections[collection] = newDocuments;
        [...listeners].filter(({ source }) => source.collection === collection).forEach(sendSnapshot);
      }),
  };
}
