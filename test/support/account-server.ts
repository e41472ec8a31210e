// Stands in for the Auth emulator where a test only needs accounts to exist: that takes 20 seconds to start.
// It answers three methods of the Identity Toolkit REST API.
import { randomUUID } from 'node:crypto';

import express from 'express';

import { startHttpFunction } from './http-function';

const CLIENT_API = '/identitytoolkit.googleapis.com/v1';
const ADMIN_API = `${CLIENT_API}/projects/:projectId`;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };

function readTokenUserId(idToken: string) {
  return JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url').toString()).sub;
}

/** Returns `{url, stop}`. */
export function startAccountServer() {
  const accounts = new Map();
  const findAccounts = (userIds) => ({ users: userIds.flatMap((userId) => accounts.get(userId) ?? []) });
  return startHttpFunction(
    express()
      .post(`${ADMIN_API}/accounts`, ({ body }, response) => {
        const account = { localId: randomUUID(), ...body };
        accounts.set(account.localId, account);
        response.json(account);
      })
      .post(`${ADMIN_API}/accounts\\:lookup`, ({ body }, response) =>
        response.json(findAccounts(body.localId)),
      )
      .post(`${ADMIN_API}/accounts\\:delete`, ({ body }, response) => {
        accounts.delete(body.localId);
        response.json({});
      })
      .options(`${CLIENT_API}/accounts\\:lookup`, (_request, response) => response.set(CORS_HEADERS).end())
      .post(`${CLIENT_API}/accounts\\:lookup`, ({ body }, response) => {
        const result = findAccounts([readTokenUserId(body.idToken)]);
        response.set(CORS_HEADERS);
        if (result.users.length > 0) response.json(result);
        else response.status(400).json({ error: { code: 400, message: 'USER_NOT_FOUND' } });
      }),
  );
}
