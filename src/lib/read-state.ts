import { DomainError } from '@core/errors/domain-error';

import { refreshReads } from './refresh-reads';

/** `offline`: there is no connection and the device holds no copy. */
type ReadStatus = 'loading' | 'ready' | 'offline' | 'timeout' | 'error';

export interface ReadState<Data> {
  /** With the status `timeout` or `error`, this is the cached copy if one is still valid. */
  data: Data | undefined;
  status: ReadStatus;
  error: DomainError | null;
  /** When the server supplied `data`, in epoch milliseconds. */
  fetchedAt: number | undefined;
  /** `data` is a cached copy, and the last attempt to renew it ended in `error`. */
  hasRefreshFailed: boolean;
  /** Repeats this and every other mounted read. Transient failures are also retried automatically. */
  retry: () => void;
}

interface ReadInputs<Data> {
  /** Undefined while the device cache is being read, null if it holds no copy. */
  entry: { data: Data; fetchedAt: number } | null | undefined;
  error: DomainError | null;
  isOffline: boolean;
}

const OFFLINE_ERROR = new DomainError('offline');

function retryReads(): void {
  void refreshReads();
}

export function createReadState<Data>({ entry, error, isOffline }: ReadInputs<Data>): ReadState<Data> {
  const state = {
    data: entry?.data,
    fetchedAt: entry?.fetchedAt,
    error: null,
    hasRefreshFailed: false,
    retry: retryReads,
  };
  const isDisconnected = isOffline || error?.reason === 'offline';
  if (error && !isDisconnected) {
    const status = error.reason === 'timeout' ? 'timeout' : 'error';
    return { ...state, error, status, hasRefreshFailed: Boolean(entry) };
  }
  if (entry) return { ...state, status: 'ready' };
  if (entry === null && isDisconnected) return { ...state, status: 'offline', error: OFFLINE_ERROR };
  return { ...state, status: 'loading' };
}
