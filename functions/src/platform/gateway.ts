import type { CallableName } from '@core/api/callables';
import { type GatewayName, getGatewayName } from '@core/api/gateways';
import { HttpsError, type HttpsFunction, type HttpsOptions, onRequest } from 'firebase-functions/v2/https';

import { isCallableName } from './callable';

/** Passes a request for `/<name>` to that callable, which checks the session and the input as it does alone. */
export function defineGateway(
  gatewayName: GatewayName,
  callables: Record<CallableName, HttpsFunction>,
  options: HttpsOptions,
): HttpsFunction {
  return onRequest(options, (request, response) => {
    const name = request.path.slice(request.path.lastIndexOf('/') + 1);
    if (isCallableName(name) && getGatewayName(name) === gatewayName)
      return callables[name](request, response);

    const error = new HttpsError('not-found', `"${gatewayName}" has no callable at this path`);
    response.status(error.httpErrorCode.status).json({ error });
  });
}
