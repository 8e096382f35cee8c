import { describeDueDate, formatDateTime } from './dates.js';

const nowMs = new Date(2027, 0, 12, 23, 30).getTime();

describe('describeDueDate', () => {
  test.each([
    [null, 'No due date'],
    ['2027-01-12', 'Due today'],
    ['2027-01-13', 'Due tomorrow'],
    ['2027-01-19', 'Due 19 Jan'],
    ['2028-01-19', 'Due 19 Jan 2028'],
  ])('labels dueDate %s as %j', (dueDate, label) => {
    expect(describeDueDate({ dueDate, status: 'planned' }, nowMs)).toEqual({
      label,
      isOverdue: false,
    });
  });

  test('marks a past dueDate as overdue', () => {
    expect(describeDueDate({ dueDate: '2027-01-10', status: 'in_progress' }, nowMs)).toEqual({
      label: '2 days overdue',
      isOverdue: true,
    });
  });

  test('never marks a completed assignment as overdue', () => {
    expect(describeDueDate({ dueDate: '2027-01-10', status: 'completed' }, nowMs).isOverdue).toBe(
      false,
    );
  });
});

describe('formatDateTime', () => {
  test.each([
    [12, 'today at 08:15'],
    [11, 'yesterday at 08:15'],
    [3, '3 Jan at 08:15'],
  ])('formats day %i of the month as %j', (day, expected) => {
    expect(formatDateTime(new Date(2027, 0, day, 8, 15).toISOString(), nowMs)).toBe(expected);
  });
});
