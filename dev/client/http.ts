import type { CallableInput, CallableName, CallableOutput } from '@core/api/callables';
import type { LoadResult } from '@core/api/datasets';
import { getCallablePath } from '@core/api/gateways';

import { FUNCTIONS_URL } from '../stack/environment';
import type { Session } from './session';

interface ErrorBody {
  error: { message: string; status?: string; details?: unknown };
}

type RequestOptions = Omit<RequestInit, 'headers'> & { headers: Record<string, string> };

/** Keeps no connection open: the emulator can close an idle one while generating rows blocks the event loop. */
export function sendRequest(url: string, options: RequestOptions): Promise<Response> {
  return fetch(url, { ...options, headers: { ...options.headers, Connection: 'close' } });
}

/** A refusal rejects with the `code`, `message` and `details` that the Firebase SDK would report. */
export async function fetchJson<Body>(url: string, options: RequestOptions): Promise<Body> {
  const response = await sendRequest(url, options);
  if (response.ok) return (await response.json()) as Body;
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  }
  const { message, status, details } = ((await response.json()) as ErrorBody).error;
  throw Object.assign(new Error(message), { code: status?.toLowerCase().replaceAll('_', '-'), details });
}

export function postJson<Body>(url: string, body: unknown, idToken?: string): Promise<Body> {
  return fetchJson(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) },
    body: JSON.stringify(body),
  });
}

export async function callOverHttp<Name extends CallableName>(
  name: Name,
  data: CallableInput<Name>,
  idToken?: string,
): Promise<CallableOutput<Name>> {
  const { result } = await postJson<{ result: CallableOutput<Name> }>(
    `${FUNCTIONS_URL}/${getCallablePath(name)}`,
    { data },
    idToken,
  );
  return result;
}

/** Posts a CSV file to the `load` function as an organisation's loader does, with a key that it then revokes. */
export async function loadCsv(
  owner: Session,
  datasetId: string,
  csv: string,
  mode: 'append' | 'replace' = 'append',
): Promise<LoadResult> {
  const { key, keyId } = await owner.call('createLoaderKey', { datasetId });
  try {
    return await fetchJson(`${FUNCTIONS_URL}/load?datasetId=${datasetId}&mode=${mode}`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/csv', Authorization: `Bearer ${key}` },
      body: csv,
    });
  } finally {
    await owner.call('revokeLoaderKey', { datasetId, keyId });
  }
}
