import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { METHOD_LIST } from './methods';
import { TOOL_LIST } from './tools';

function definitionsIn(folder) {
  const paths = readdirSync(join(__dirname, folder))
    .filter((file) => !/^index|\.test\./.test(file))
    .map((file) => join(__dirname, folder, file));
  return paths.map((path) => ({
    path,
    defined: Object.values(jest.requireActual(path)).filter((item) => item.compute),
  }));
}

describe.each([
  ['methods', METHOD_LIST],
  ['tools', TOOL_LIST],
])('%s', (folder, registry) => {
  const files = definitionsIn(folder).filter(({ defined }) => defined.length > 0);

  test('the registry holds what the files export, and no id twice', () => {
    const ids = registry.map(({ id }) => id).sort();
    expect(files.flatMap(({ defined }) => defined.map(({ id }) => id)).sort()).toEqual(ids);
    expect([...new Set(ids)]).toEqual(ids);
  });

  test('each definition has its test beside it', () => {
    expect(files.filter(({ path }) => !existsSync(path.replace(/\.ts$/, '.test.ts')))).toEqual([]);
  });
});

test('every file among the methods defines one', () => {
  expect(definitionsIn('methods').filter(({ defined }) => defined.length === 0)).toEqual([]);
});
