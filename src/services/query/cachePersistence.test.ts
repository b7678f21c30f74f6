import { MAXIMUM_CACHE_LENGTH, serializeCache } from './cachePersistence';

function restoreStates(...states) {
  const queries = states.map((state) => ({ state: { dataUpdatedAt: 0, ...state } }));
  const json = serializeCache({ clientState: { queries, mutations: [] } });
  return JSON.parse(json).clientState.queries.map((query) => query.state);
}

test('keeps only the first page of a paged list', () => {
  const [state] = restoreStates({
    data: { pages: ['first', 'second'], pageParams: [null, 'cursor'] },
  });

  expect(state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(MAXIMUM_CACHE_LENGTH * 0.4);

  const states = restoreStates(...[1, 3, 2].map((dataUpdatedAt) => ({ data, dataUpdatedAt })));

  expect(states.map((state) => state.dataUpdatedAt)).toEqual([3, 2]);
});

test('omits an error that holds the access token', () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };

  const states = restoreStates({ data: 'cached', error, fetchFailureReason: error });

  expect(JSON.stringify(states)).not.toContain('secret');
});
