import { getTimelineSteps } from './timelineSteps';
import {
  COMPLETED_FIELDS,
  createRating,
  createTransaction,
  EVENT_TIME,
  PROMISED_FIELDS,
} from '../../../dev/testing/tradeFixtures';
import type { TransactionDetail } from '../../services/api/generated';

type Overrides = Partial<TransactionDetail>;

test.each<[string, string[], Overrides]>([
  ['a request', ['done', 'current', 'upcoming', 'upcoming'], {}],
  ['a promise', ['done', 'done', 'current', 'upcoming'], PROMISED_FIELDS],
  ['a commission', ['done', 'current', 'upcoming'], { ...PROMISED_FIELDS, origin: 'commission' }],
  ['an unrated trade', ['done', 'done', 'done', 'current'], COMPLETED_FIELDS],
  ['an unratable trade', ['done', 'done', 'done'], { ...COMPLETED_FIELDS, allowedActions: [] }],
  ['a rated trade', Array(4).fill('done'), { ...COMPLETED_FIELDS, ownRating: createRating() }],
  ['a declined request', ['done', 'failed'], { state: 'declined', declineReason: 'seller' }],
  ['a cancelled promise', ['done', 'done', 'failed'], { ...PROMISED_FIELDS, state: 'cancelled' }],
])('%s has the step statuses %j', (_name, expectedStatuses, overrides) => {
  const steps = getTimelineSteps(createTransaction(overrides));

  expect(steps.map((step) => step.status)).toEqual(expectedStatuses);
});

test.each([
  ['buyerCompletedAt', 'You have marked it completed'],
  ['sellerCompletedAt', 'Sea Studio has marked it completed'],
])('%s tells the buyer "%s"', (fieldName, expectedText) => {
  const transaction = createTransaction({ ...PROMISED_FIELDS, [fieldName]: EVENT_TIME });

  expect(getTimelineSteps(transaction)[2]?.detail).toContain(expectedText);
});

test.each([
  ['buyer-1', 'You cancelled'],
  ['artist-1', 'Sea Studio cancelled'],
  [null, 'Cancelled automatically'],
])('cancelledById=%s gives the title "%s"', (cancelledById, expectedTitle) => {
  const transaction = createTransaction({ state: 'cancelled', cancelledById });

  expect(getTimelineSteps(transaction).at(-1)?.title).toBe(expectedTitle);
});

test.each([
  ['buyer', 'Request declined'],
  ['seller', 'You declined'],
] as const)('a decline by the seller gives the %s the title "%s"', (role, expectedTitle) => {
  const transaction = createTransaction({ role, state: 'declined', declineReason: 'seller' });

  expect(getTimelineSteps(transaction).at(-1)?.title).toBe(expectedTitle);
});
