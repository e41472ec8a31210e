// Runs the code blocks of the documentation as they are written there.
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { runInNewContext } from 'node:vm';

import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { createTeam, serveHttpFunction, server } from '@test/support/server';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

const EXAMPLE_WIDGET_ID = 'Zk3v9QpL_0';
const EXAMPLE_LOAD_URL = 'https://us-central1-PROJECT.cloudfunctions.net/load?datasetId=DATASET_ID';

let team;
let datasetId;

beforeEach(async () => {
  team = await createTeam();
  const rows = [...SMALL_ORDERS.rows, { region: 'South', amount: 100, day: '2026-05-31' }];
  datasetId = await createDataset(team.analyst, team.workspaceId, { rows });
});

/** The first code block of `docs/<page>.md` that contains `text`. */
function readCodeBlock(page, text) {
  const matches = readFileSync(`docs/${page}.md`, 'utf8').matchAll(/^```\w*\n(.*?)^```/gms);
  const code = Array.from(matches, (match) => match[1]).find((block) => block.includes(text));
  if (!code) throw new Error(`docs/${page}.md has no code block that contains "${text}"`);
  return code;
}

describe('docs/query-api.md', () => {
  test('the example returns the groups that its comment shows', async () => {
    const widgets = [createWidgetDefinition(datasetId)];
    const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets });
    const code = readCodeBlock('query-api', EXAMPLE_WIDGET_ID).replace(EXAMPLE_WIDGET_ID, widgetIds[0]);
    const httpsCallable = (_functions, name) => async (input) => ({
      data: await team.viewer.call(name, input),
    });

    const data = await runInNewContext(`(async () => { ${code} return data; })()`, {
      httpsCallable,
      functions: {},
    });

    expect(data.groups).toMatchObject([
      { label: 'North', value: 15, rowCount: 2, share: expect.closeTo(0.68) },
      { label: 'South', value: 7 },
    ]);
  });

  test('the query example returns the row that its comment shows', async () => {
    const code = readCodeBlock('query-api', "kind: 'query'");
    const { rows } = await team.analyst.call('aggregate', runInNewContext(`${code} request`, { datasetId }));
    expect(rows).toContainEqual({ labels: ['North', '2026-06-01'], values: [15, 7.5] });
  });
});

describe('docs/loader.md', () => {
  /** Runs `script` beside an orders.csv that holds `csv`. Returns the last response that it prints. */
  async function runScript(script, csv) {
    const directory = mkdtempSync(path.join(tmpdir(), 'tallgrass-loader-'));
    onTestFinished(() => rmSync(directory, { recursive: true }));
    writeFileSync(path.join(directory, 'orders.csv'), csv);
    const { key } = await team.analyst.call('createLoaderKey', { datasetId });
    const loadUrl = `${await serveHttpFunction(server.load)}?datasetId=${datasetId}`;
    const localScript = script.replace(EXAMPLE_LOAD_URL, loadUrl);
    if (localScript.includes('https://'))
      throw new Error('The example has an address other than EXAMPLE_LOAD_URL');
    const { stdout } = await promisify(execFile)('sh', ['-ec', localScript], {
      cwd: directory,
      env: { PATH: process.env.PATH, LOADER_KEY: key, LOAD_URL: loadUrl },
    });
    return JSON.parse(stdout.split(/(?<=\})(?=\{)/).at(-1));
  }

  test('the nightly command appends a file', async () => {
    const response = await runScript(
      readCodeBlock('loader', 'LOAD_URL='),
      'region,amount,day\nWest,3,2026-06-04\n',
    );
    expect(response).toMatchObject({
      ...JSON.parse(readCodeBlock('loader', '"loadedRowCount"')),
      datasetId,
      rowCount: 5,
      loadedRowCount: 1,
    });
  });

  test('the loop replaces the rows with a file of two parts', async () => {
    // 27 MB, most of it in a column that the dataset lacks.
    const csv = `region,amount,day,note\n${`West,3,2026-06-04,${'x'.repeat(990)}\n`.repeat(27_000)}`;
    const response = await runScript(readCodeBlock('loader', 'split -b'), csv);
    expect(response).toMatchObject({ rowCount: 27_000, skippedColumns: ['note'] });
  });
});
