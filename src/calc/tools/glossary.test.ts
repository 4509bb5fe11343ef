import { run } from '@tests/support/run';

test('it has no method, and nothing to work out', () => {
  expect(run('glossary')).toMatchObject({
    value: null,
    methodId: null,
    methodIds: [],
    error: expect.any(String),
  });
});
