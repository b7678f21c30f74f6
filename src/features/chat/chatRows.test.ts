import { buildChatRows } from './chatRows';
import { formatDaySeparator } from './chatText';
import { createMessage } from '../../../dev/testing/chat';

const MINUTES_PER_DAY = 24 * 60;

test('only the first message of each day has a separator', () => {
  const messages = [createMessage(MINUTES_PER_DAY), createMessage(2), createMessage(1)];

  const rows = buildChatRows('buyer-1', messages, []);

  expect(rows.map((row) => row.isFirstOfDay)).toEqual([true, false, true]);
});

test('messages of one sender within a minute share the last timestamp', () => {
  const { sentAt } = createMessage(1);
  const messages = [
    createMessage(3, { sentAt, senderId: 'buyer-1' }),
    createMessage(2, { sentAt }),
    createMessage(1),
  ];

  const rows = buildChatRows('buyer-1', messages, []);

  expect(rows.map((row) => row.hasTimestamp)).toEqual([true, true, false]);
});

test.each([
  ['2026-03-01T23:59', 'Today'],
  ['2026-03-02T00:01', 'Yesterday'],
  ['2026-03-03T00:01', 'Sunday 1 March'],
  ['2027-03-01T09:00', '1 Mar 2026'],
])('at %s the separator of 1 March 2026 reads "%s"', (currentTime, expected) => {
  jest.setSystemTime(new Date(currentTime));

  expect(formatDaySeparator(createMessage(1).sentAt)).toBe(expected);
});
