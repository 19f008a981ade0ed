import { MINUTE } from '../../domain/limits';
import { createFleet, type Member } from '../support/fleet';
import type { TestServer } from '../support/server';
import type { Step } from './schedule';
import { SimulatedUser } from './SimulatedUser';
import { saveEditForm, USER_ACTIONS } from './userActions';

const STEP_DURATION = MINUTE;
const HEALING_ROUNDS = 3;

async function runStep(step: Step, user: SimulatedUser, admin: Member) {
  const { phone, network, openForm } = user;
  phone.now += STEP_DURATION;
  switch (step.type) {
    case 'userAction':
      // An open form covers the screen, so saving it is the user's next action.
      user.openForm = null;
      return openForm ? saveEditForm(user, openForm) : USER_ACTIONS[step.action](user, step.targetIndex);
    case 'sync':
      return user.runSync(step.faults, step.killAfterStatements);
    case 'jumpClock':
      phone.now += step.offsetMs;
      return;
    case 'restart':
      return phone.restart();
    case 'toggleOnline':
      phone.isOnline = !phone.isOnline;
      return;
    case 'toggleActive':
      user.isActive = !user.isActive;
      return admin.updateUser(user.member.id, { active: user.isActive });
    case 'deliverLateRequests':
      return network.deliverLateRequests();
  }
}

/** Removes every fault and lets the phones sync. No user taps Retry. */
async function healFaults(users: SimulatedUser[], admin: Member) {
  for (const user of users) await admin.updateUser(user.member.id, { active: true });
  for (let round = 0; round < HEALING_ROUNDS; round++) {
    for (const user of users) {
      user.phone.isOnline = true;
      user.phone.now += STEP_DURATION;
      await user.runSync([], null);
      await user.network.deliverLateRequests();
      if (round === 0) await user.phone.worker.networkReturned();
    }
  }
}

/** Creates an organisation with one entry, two alerts and three synced phones. */
export async function startSimulation(server: TestServer) {
  const { supervisor: admin, operator, asset, addMember } = await createFleet(server);
  const members = [
    operator,
    await addMember('Day Supervisor', 'supervisor'),
    await addMember('Night Supervisor', 'supervisor'),
  ];
  await operator.createEntry(asset.id, { notes: 'initial' });
  await admin.raiseAlert();
  await admin.assignAlert((await admin.raiseAlert()).id, operator.id);
  const users = await Promise.all(members.map((member) => SimulatedUser.start(server.url, member)));

  return {
    admin,
    users,
    async runSteps(steps: Step[]) {
      for (const step of steps) await runStep(step, users[step.phoneIndex], admin);
    },
    healFaults: () => healFaults(users, admin),
    closePhones: () => Promise.all(users.map((user) => user.phone.repo.close())),
  };
}
