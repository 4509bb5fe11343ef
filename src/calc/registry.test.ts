import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { METHOD_LIST } from './methods';
import { TOOL_LIST } from './tools';

describe.each([
  ['methods', 'defineMethod', METHOD_LIST],
  ['tools', 'defineTool', TOOL_LIST],
])('%s', (folder, definer, registry) => {
  const pathOf = (file) => join(__dirname, folder, file);
  const files = readdirSync(pathOf('')).filter((file) =>
    readFileSync(pathOf(file), 'utf8').includes(`${definer}(`),
  );
  const definedIn = (file) => Object.values(jest.requireActual(pathOf(file))).filter((item) => item.compute);

  test('the registry holds what the files define, and no id twice', () => {
    const ids = registry.map(({ id }) => id).sort();
    expect(
      files
        .flatMap(definedIn)
        .map(({ id }) => id)
        .sort(),
    ).toEqual(ids);
    expect([...new Set(ids)]).toEqual(ids);
  });

  test.each(files)('%s has its test beside it', (file) => {
    const path = pathOf(file.replace(/\.ts$/, '.test.ts'));
    expect(existsSync(path)).toBe(true);
    const rangeTests = readFileSync(path, 'utf8').match(/^testRanges\(/gm) ?? [];
    expect(rangeTests).toHaveLength(definedIn(file).filter(({ validity }) => validity).length);
  });
});
