import { readdirSync, readFileSync } from 'node:fs';

test('the compiler is shown every web twin', () => {
  const checked = readFileSync(`${__dirname}/twins.typecheck.ts`, 'utf8').match(/[\w/]+\.web(?=')/g);
  const twins = readdirSync(__dirname, { recursive: true }).flatMap(
    (path) => `/${path}`.match(/.*\.web(?=\.tsx?$)/) ?? [],
  );
  expect(checked.sort()).toEqual(twins.sort());
});
