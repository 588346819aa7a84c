import { describe, expect, it } from 'vitest';
import { requestAs, setUpTestServer } from '../support/test-server.ts';
import { MATRIX } from './matrix.ts';
import { OPERATIONS, sendOperation } from './operations.ts';
import * as records from './records.ts';

setUpTestServer();

const SIGNED_OUT_CALLERS = ['anonymous', 'deactivated'];
const CALLER_NAMES = [...SIGNED_OUT_CALLERS, 'owner', 'colleague', 'sales', 'manager', 'otherManager', 'admin'];

function describeStatus(status) {
  if (status < 300) return 'allowed';
  return { 401: 'unauthenticated', 403: 'refused', 404: 'refused' }[status] ?? status;
}

function getExpectedOutcome(callerName, allowedNames) {
  if (allowedNames.includes(callerName)) return 'allowed';
  return SIGNED_OUT_CALLERS.includes(callerName) ? 'unauthenticated' : 'refused';
}

it('has a matrix row for each operation of openapi.json', () => {
  expect(Object.keys(MATRIX).sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
});

it.each(OPERATIONS)('$operationId allows exactly the callers in its row', async (operation) => {
  const [allowedNames, buildRequest] = MATRIX[operation.operationId];
  const outcomes = {};
  let callers, request;
  for (const callerName of CALLER_NAMES) {
    callers ??= await records.createCallers();
    request ??= await buildRequest(callers);
    outcomes[callerName] = describeStatus((await sendOperation(callers[callerName], operation, request)).status);
    // An allowed write changes the records that the next caller needs.
    if (operation.method !== 'get' && outcomes[callerName] === 'allowed') callers = request = undefined;
  }
  expect(outcomes).toEqual(
    Object.fromEntries(CALLER_NAMES.map((name) => [name, getExpectedOutcome(name, allowedNames)])),
  );
});

describe.each(['colleague', 'otherManager'])('lists requested by %s', (callerName) => {
  it('name no personal record of another employee, whatever the filter', async () => {
    const callers = await records.createCallers();
    const {
      addTimeEntry,
      addLeaveRequest,
      addReservation,
      addAppointment,
      addCallLog,
      addConversation,
      addNotification,
    } = records;
    const personalIds = [];
    for (const addRecord of [
      addTimeEntry,
      addLeaveRequest,
      addReservation,
      addAppointment,
      addCallLog,
      addConversation,
      addNotification,
    ]) {
      personalIds.push((await addRecord(callers)).id);
    }

    const leakingUrls = [];
    for (const { path } of OPERATIONS.filter(({ method, path }) => method === 'get' && !path.includes('{'))) {
      for (const { id } of [callers.owner, callers.sales]) {
        for (const filter of [
          '',
          'scope=team',
          `employeeId=${id}&requesterId=${id}&ownerId=${id}&scope=team`,
          `employeeId=${id}&requesterId=${id}&ownerId=${id}`,
        ]) {
          const url = `${path}?from=2027-05-31&to=2027-06-13&date=2027-06-01&${filter}`;
          const { text } = await requestAs(callers[callerName]).get(url);
          if (personalIds.some((personalId) => text.includes(personalId))) leakingUrls.push(url);
        }
      }
    }
    expect(leakingUrls).toEqual([]);
  });
});
