import type { Duration } from 'date-fns';
import fc from 'fast-check';

import { CloudStoreError } from '../../src/services/cloudStore/cloudStore';
import { applyRetention } from '../../src/sync/applyRetention';
import { deleteAllData } from '../../src/sync/deleteAllData';
import { runSync } from '../../src/sync/runSync';
import { createSyncDevice, type SyncDevice, syncInOrder } from '../builders/syncDevices';
import { createFakeCloudStore } from '../fakes/fakeCloudStore';
import { createBackup } from './backups';
import { createOracle } from './oracle';
import { createUnreliableStore, type Faults, faultsArbitrary } from './unreliableStore';
import { selectItem, USER_ACTIONS } from './userActions';

type Step = {
  type: string;
  deviceIndex: number;
  targetIndex: number;
  valueIndex: number;
  faults?: Faults;
};

const DURATIONS: Duration[] = [
  { seconds: 1 },
  { seconds: 6 },
  { hours: 5 },
  { days: 3 },
  { days: 29 },
  { days: 60 },
];
const MAX_ROUND_COUNT = 8;

const STEP_WEIGHTS = {
  ...Object.fromEntries(Object.keys(USER_ACTIONS).map((type) => [type, 3])),
  createMistake: 8,
  editProblem: 10,
  editNote: 14,
  rateMistake: 14,
  deleteMistake: 7,
  syncDevice: 70,
  advanceTime: 25,
  launchApp: 14,
  backUpDevice: 2,
  restoreDevice: 2,
  eraseNotebook: 1,
};

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  deviceIndex: fc.nat(11),
  // Few targets, so that devices often write the same record.
  targetIndex: fc.nat(2),
  valueIndex: fc.nat(59),
  faults: faultsArbitrary,
});

export const scenarioArbitrary = fc.record({
  clockSkewHours: fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 2, maxLength: 4 }),
  steps: fc.array(stepArbitrary, { maxLength: 150, size: 'max' }),
});

/** Creates one device per clock skew, all on one store. */
export async function createSimulation(clockSkewHours: number[]) {
  const cloudStore = createFakeCloudStore();
  const devices = await Promise.all(
    clockSkewHours.map((_hours, index) => createSyncDevice(cloudStore, index)),
  );
  clockSkewHours.forEach((hours, index) => devices[index].clock.advanceTime({ hours }));
  const oracle = createOracle(devices);
  // Restoring the initial, empty backup is a reinstall.
  const restoreFunctions = await Promise.all(devices.map(createBackup));
  let stepCount = 0;

  const deviceEvents: Record<string, (device: SyncDevice, step: Step) => unknown> = {
    syncDevice: syncUnreliably,
    advanceTime: (_device, { valueIndex }) => advanceClocks(selectItem(DURATIONS, valueIndex)),
    launchApp,
    async backUpDevice(device) {
      restoreFunctions[devices.indexOf(device)] = await createBackup(device);
    },
    async restoreDevice(device) {
      await restoreFunctions[devices.indexOf(device)]();
      await oracle.recordRestore(device);
    },
    eraseNotebook: (device) => oracle.recordErasure(device, () => deleteAllData(device)),
  };

  async function runStep(step: Step) {
    const device = selectItem(devices, step.deviceIndex);
    if (step.type in deviceEvents) return deviceEvents[step.type](device, step);

    const input = { ...step, device, text: `${step.type} ${++stepCount}` };
    return oracle.recordWrites(device, () =>
      device.database.runTransaction((transaction) => USER_ACTIONS[step.type](transaction, input)),
    );
  }

  function advanceClocks(duration: Duration) {
    for (const { clock } of devices) clock.advanceTime(duration);
  }

  async function launchApp(device: SyncDevice) {
    await oracle.recordRetention(device);
    await applyRetention(device);
  }

  /** Syncs every device, without faults, until a whole round makes no call but `list`. */
  async function syncUntilIdle() {
    for (let roundIndex = 0; roundIndex < MAX_ROUND_COUNT; roundIndex++) {
      cloudStore.calls.length = 0;
      await syncInOrder(...devices);
      if (cloudStore.calls.every(({ method }) => method === 'list')) return;
    }
    throw new Error(
      `not idle after ${MAX_ROUND_COUNT} rounds: ${JSON.stringify(cloudStore.calls)}`,
    );
  }

  return { cloudStore, devices, oracle, runStep, advanceClocks, launchApp, syncUntilIdle };
}

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

async function syncUnreliably(device: SyncDevice, { faults }: Step) {
  try {
    await runSync({ ...device, cloudStore: createUnreliableStore(device.cloudStore, faults) });
  } catch (error) {
    if (!(error instanceof CloudStoreError)) throw error;
  }
}
