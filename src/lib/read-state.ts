import { DomainError } from '@core/errors/domain-error';

/** `offline`: there is no connection and the device holds no copy. */
type ReadStatus = 'loading' | 'ready' | 'offline' | 'timeout' | 'error';

export interface ReadState<Data> {
  /** With the status `timeout` or `error`, this is the cached copy if one is still valid. */
  data: Data | undefined;
  status: ReadStatus;
  error: DomainError | null;
  /** When the server supplied `data`, in epoch milliseconds. */
  fetchedAt: number | undefined;
  retry: () => void;
}

interface ReadInputs<Data> {
  /** Undefined while the device cache is being read, null if it holds no copy. */
  entry: { data: Data; fetchedAt: number } | null | undefined;
  error: DomainError | null;
  isOffline: boolean;
  retry: () => void;
}

const OFFLINE_ERROR = new DomainError('offline');

export function createReadState<Data>({ entry, error, isOffline, retry }: ReadInputs<Data>): ReadState<Data> {
  const state = { data: entry?.data, fetchedAt: entry?.fetchedAt, error: null, retry };
  const isDisconnected = isOffline || error?.reason === 'offline';
  if (error && !isDisconnected)
    return { ...state, error, status: error.reason === 'timeout' ? 'timeout' : 'error' };
  if (entry) return { ...state, status: 'ready' };
  if (entry === null && isDisconnected) return { ...state, status: 'offline', error: OFFLINE_ERROR };
  return { ...state, status: 'loading' };
}
