import { parseBatchRequest } from './batchFormat';

test('fills in every field but q', () => {
  expect(parseBatchRequest('{"q":"mercy"}')).toEqual({
    q: 'mercy',
    scope: 'all',
    phonetic: false,
    isOffline: false,
    offset: 0,
    limit: 20,
  });
});

test.each([
  ['q', 5],
  ['scope', 'fr'],
  ['phonetic', 'yes'],
  ['isOffline', 1],
  ['offset', -1],
  ['limit', 101],
  ['limit', 1.5],
])('names %s when it is %j', (name, value) => {
  expect(() => parseBatchRequest(JSON.stringify({ q: 'mercy', [name]: value }))).toThrow(
    `${name} must`,
  );
});
