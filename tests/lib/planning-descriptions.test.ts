import { expect, it } from '@jest/globals';
import { createFormatters } from '@/lib/dates/formatters';
import { describeCrewConflict, describeSuggestion, formatUpcomingDay } from '@/lib/planning/descriptions';
import { buildCrewConflict } from '../factories/planning';

const TODAY = '2027-06-02';
const formatters = createFormatters({ locale: 'en-GB', uses24HourClock: true, timeZone: 'Europe/Paris', today: TODAY });

it.each([
  ['2027-06-08', 'Tuesday'],
  ['2027-06-09', 'Wed 9 Jun'],
])('formatUpcomingDay on a Wednesday returns for %s: %s', (date, expectedText) => {
  expect(formatUpcomingDay(date, TODAY, formatters)).toBe(expectedText);
});

it.each([
  ['leave', ['leave'], 'Léa Martin is on leave'],
  ['unavailable', ['undisclosed'], 'Léa Martin is unavailable'],
  ['leave', ['leave', 'leave'], '2 of the crew are on leave'],
  ['double_assignment', ['other_job'], 'Léa Martin is on two jobs at once'],
])('describeCrewConflict returns for %s and %j: %s', (kind, reasons, expectedText) => {
  expect(describeCrewConflict(buildCrewConflict(kind, ...reasons))).toBe(expectedText);
});

it.each([
  [false, [], 'Friday is dry and calm.'],
  [true, [], 'Friday is dry and calm. The crew is free.'],
  [true, ['Tile hoist'], 'Friday is dry and calm. The crew and equipment are free.'],
])('describeSuggestion returns for hasCrew=%s and %j: %s', (hasCrew, equipmentNames, expectedText) => {
  expect(describeSuggestion('Friday', hasCrew, equipmentNames)).toBe(expectedText);
});
