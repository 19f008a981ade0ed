import { assert, asyncProperty } from 'fast-check';

import { createBackup } from '../support/backup';
import { test } from '../support/fixtures';
import { assertInvariants, assertStateRecovered, readServerState } from './invariants';
import { schedule } from './schedule';
import { startSimulation } from './simulation';

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 40);
const RESTORE_RUN_COUNT = Math.ceil(RUN_COUNT / 10);
const OPTIONS = {
  seed: SEED,
  unbiased: true,
  includeErrorInReport: true,
  endOnFailure: Boolean(process.env.CI),
};

test(
  `no change is lost, duplicated or overwritten in ${RUN_COUNT} fault schedules`,
  { timeout: 0 },
  async ({ server }) => {
    const property = asyncProperty(schedule, async (steps) => {
      const simulation = await startSimulation(server);
      await simulation.runSteps(steps);
      await simulation.healFaults();
      await assertInvariants(server, simulation.users);
      await simulation.closePhones();
    });
    await assert(property, { ...OPTIONS, numRuns: RUN_COUNT });
  },
);

test(
  `phones resend what a restored server lacks in ${RESTORE_RUN_COUNT} fault schedules`,
  { timeout: 0 },
  async ({ server }) => {
    const property = asyncProperty(
      schedule,
      schedule,
      schedule,
      async (beforeBackup, afterBackup, afterRestore) => {
        const simulation = await startSimulation(server);
        await simulation.runSteps(beforeBackup);
        const restoreBackup = await createBackup(server);
        await simulation.runSteps(afterBackup);
        await simulation.healFaults();
        const expectedState = await readServerState(server, simulation.admin.session.user.orgId);

        await restoreBackup();
        await simulation.runSteps(afterRestore.filter((step) => step.type !== 'userAction'));
        await simulation.healFaults();

        await assertStateRecovered(server, simulation.users, expectedState);
        await simulation.closePhones();
      },
    );
    await assert(property, { ...OPTIONS, numRuns: RESTORE_RUN_COUNT });
  },
);
