import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { FAULTS, SimulatedPhone } from '../support/callout-simulation';

const AUTHOR_IDS = ['sam', 'lea'];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'submit',
    'submit',
    'run',
    'run',
    'retry',
    'restart',
    'switchEmployee',
    'purge',
    'expireUploads',
    'fillStorage',
  ),
  photoCount: fc.integer({ min: 0, max: 4 }),
  /** How many storage, file and network operations complete before the next step interrupts them. */
  operationCount: fc.integer({ min: 0, max: 40 }),
});
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
  faultNames: fc.array(fc.constantFrom('none', 'none', 'none', ...Object.keys(FAULTS)), {
    minLength: 20,
    maxLength: 60,
  }),
});

/** Holds every operation of the phone until it is released, so that a step can interrupt the queue anywhere. */
function createScheduler(phone) {
  const waitingOperations = [];
  const flushMicrotasks = () => new Promise(process.nextTick);
  phone.beforeOperation = () => new Promise((resolve) => waitingOperations.push(resolve));

  async function releaseOperations(maxCount) {
    await flushMicrotasks();
    for (let count = 0; count < maxCount && waitingOperations.length > 0; count++) {
      waitingOperations.shift()();
      await flushMicrotasks();
    }
  }

  async function runToCompletion(promise) {
    let isSettled = false;
    const result = promise.finally(() => (isSettled = true));
    while (!isSettled) await releaseOperations(1);
    return result;
  }
  return { releaseOperations, runToCompletion };
}

function retryFailedCallouts(phone) {
  const failedCallouts = phone.repository.listCallouts().filter(({ syncState }) => syncState === 'failed');
  return Promise.all(failedCallouts.map(({ id }) => phone.queue.submitCallout(id)));
}

async function runScenario({ steps, faultNames }) {
  const phone = new SimulatedPhone();
  const { releaseOperations, runToCompletion } = createScheduler(phone);
  const expectedDeliveries = [];
  phone.selectFault = () => FAULTS[faultNames[phone.server.requests.length % faultNames.length]];

  const actions = {
    async submit(photoCount) {
      phone.isStorageFull = false;
      const photoContents = Array.from({ length: photoCount }, (_, index) => `${expectedDeliveries.length}-${index}`);
      const id = await runToCompletion(phone.createDraft({ photoContents }));
      await runToCompletion(phone.queue.submitCallout(id));
      expectedDeliveries.push({ id, authorId: phone.authorId, photoContents });
    },
    run: () => {},
    retry: () => void retryFailedCallouts(phone),
    restart: () => phone.restartApp(),
    switchEmployee: () => phone.switchEmployee(AUTHOR_IDS.find((authorId) => authorId !== phone.authorId)),
    fillStorage: () => (phone.isStorageFull = true),
    purge: () => phone.purgeCacheDirectory(),
    expireUploads: () => phone.server.deleteUnattachedUploads(),
  };
  for (const { action, photoCount, operationCount } of steps) {
    await actions[action](photoCount);
    void phone.queue.run();
    await releaseOperations(operationCount);
  }

  phone.selectFault = () => FAULTS.none;
  phone.isStorageFull = false;
  await releaseOperations(Infinity);
  for (const authorId of AUTHOR_IDS) {
    phone.restartApp(authorId);
    await runToCompletion(phone.queue.run());
    await runToCompletion(retryFailedCallouts(phone));
    await releaseOperations(Infinity);
  }
  return { phone, expectedDeliveries };
}

it('delivers every submitted callout and photo exactly once in 1,000 seeded fault sequences', async () => {
  const sortById = (deliveries) => deliveries.toSorted((left, right) => left.id.localeCompare(right.id));
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { phone, expectedDeliveries } = await runScenario(scenario);
    expect({
      deliveries: sortById(phone.server.listDeliveries()),
      uploadCount: phone.server.uploads.size,
      storedKeyCount: phone.storage.values.size,
    }).toEqual({
      deliveries: sortById(expectedDeliveries),
      uploadCount: expectedDeliveries.flatMap(({ photoContents }) => photoContents).length,
      storedKeyCount: 0,
    });
  });
  await fc.assert(property, { seed: 20270602, numRuns: 1000 });
});
