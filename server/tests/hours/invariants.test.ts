import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { computeWorkedMinutes, toHours } from '../../src/modules/time-entries/arithmetic.ts';
import { createEmployee } from '../factories/employees.ts';
import { requestAs, setNow, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

const SEED = 20270602;

const shiftArbitrary = fc.record({
  startMinute: fc.integer({ min: 0, max: 1439 }),
  endMinute: fc.integer({ min: 1, max: 1440 }),
  breakMinutes: fc.integer({ min: 0, max: 180 }),
});

/** Days of March 2027, which has a daylight-saving change in Los Angeles and another in Paris. */
const dayRangeArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 25 }), fc.integer({ min: 0, max: 6 }))
  .map(([firstDay, length]) => ({ firstDay, lastDay: firstDay + length }));

function padNumber(value) {
  return String(value).padStart(2, '0');
}

function toShift({ startMinute, endMinute, breakMinutes }) {
  const formatTime = (minute) => `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`;
  return { start: formatTime(startMinute), end: formatTime(endMinute), breakMinutes };
}

describe('hours arithmetic', () => {
  it('computes worked minutes as end minus start minus the break', () => {
    const property = fc.property(shiftArbitrary, (shift) => {
      expect(computeWorkedMinutes(toShift(shift))).toBe(shift.endMinute - shift.startMinute - shift.breakMinutes);
    });
    fc.assert(property, { seed: SEED, numRuns: 2000 });
  });

  it('rounds minutes to the nearest hundredth of an hour', () => {
    const property = fc.property(fc.nat(500_000), (minutes) => {
      expect(toHours(minutes)).toBe(Number((minutes / 60).toFixed(2)));
    });
    fc.assert(property, { seed: SEED, numRuns: 2000 });
  });
});

describe.each(['UTC', 'Pacific/Auckland', 'America/Los_Angeles'])('with the server in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  afterEach(() => void vi.unstubAllEnvs());

  it('runs in that time zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it('accepts exactly the valid shifts and totals their wall-clock minutes across a daylight-saving change', async () => {
    setNow('2027-03-29T10:00:00Z');
    const property = fc.asyncProperty(fc.array(shiftArbitrary, { minLength: 7, maxLength: 7 }), async (shifts) => {
      const client = requestAs(await createEmployee());
      const expectedMinutes = [];
      for (const [index, shift] of shifts.entries()) {
        const minutes = shift.endMinute - shift.startMinute - shift.breakMinutes;
        const isValid = minutes > 0 && minutes <= 840;
        expectedMinutes.push(isValid ? minutes : 0);
        const input = { ...toShift(shift), date: `2027-03-${22 + index}` };
        await client
          .post('/time-entries')
          .send(input)
          .expect(isValid ? 201 : 422);
      }

      const { body } = await client.get('/timesheets/own?date=2027-03-28');
      expect(body.days.map((day) => day.entry?.minutes ?? 0)).toEqual(expectedMinutes);
      expect(body.hours).toBe(Number((expectedMinutes.reduce((total, minutes) => total + minutes) / 60).toFixed(2)));
    });
    await fc.assert(property, { seed: SEED, numRuns: 15 });
  });

  it('accepts exactly the leave that shares no day with accepted leave', async () => {
    const property = fc.asyncProperty(fc.array(dayRangeArbitrary, { minLength: 5, maxLength: 5 }), async (ranges) => {
      const client = requestAs(await createEmployee());
      const acceptedRanges = [];
      for (const range of ranges) {
        const isFree = acceptedRanges.every(
          (other) => other.lastDay < range.firstDay || range.lastDay < other.firstDay,
        );
        const dates = {
          startDate: `2027-03-${padNumber(range.firstDay)}`,
          endDate: `2027-03-${padNumber(range.lastDay)}`,
        };
        const response = await client.post('/leave-requests').send({ type: 'paid', ...dates });
        expect(response).toMatchObject(isFree ? { status: 201, body: dates } : { status: 409 });
        if (isFree) acceptedRanges.push(range);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: 15 });
  });

  it.each([
    ['2027-06-01T21:59:00Z', 422],
    ['2027-06-01T22:00:00Z', 201],
  ])('at %s, for an entry on 2 June in Paris returns %i', async (now, expectedStatus) => {
    setNow(now);
    await requestAs(await createEmployee())
      .post('/time-entries')
      .send({ date: '2027-06-02', start: '00:00', end: '04:00', breakMinutes: 0 })
      .expect(expectedStatus);
  });
});
