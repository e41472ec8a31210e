// The compiler checks a key against the app's strings, of which the server has only those in `core/`.
import { readdirSync, readFileSync } from 'node:fs';

import { createMailWording } from '@server/mail/mail-wording';
import { expect, test } from 'vitest';

/** A key, or of a template the part before its first placeholder. */
const KEY_PATTERN = /\bt\(\s*['`](?:\w+:)?(\w+(?:\.\w+)*)/g;

test('every key that core/wording reads is known to the server', () => {
  const { translator } = createMailWording({ language: 'en', locale: 'en' }, { timeZone: 'UTC' });
  const namespaces = Object.keys(translator.getDataByLanguage('en'));
  const keys = readdirSync('core/wording')
    .filter((name) => name.endsWith('.ts'))
    .flatMap((name) =>
      Array.from(readFileSync(`core/wording/${name}`, 'utf8').matchAll(KEY_PATTERN), ([, key]) => key),
    );

  expect(keys).toContain('kpi.targetSoFar');
  expect(keys.filter((key) => !translator.exists(key, { ns: namespaces, count: 1 }))).toEqual([]);
});
