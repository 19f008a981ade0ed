import {
  array,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  option,
  record,
  type Arbitrary,
} from 'fast-check';

import { DAY, MINUTE } from '../../domain/limits';
import { FAULTS, type NetworkFault } from './FaultyNetwork';
import { USER_ACTIONS, type UserAction } from './userActions';

const PHONE_COUNT = 3;

export type Step = { phoneIndex: number } & (
  | { type: 'userAction'; action: UserAction; targetIndex: number }
  | { type: 'sync'; faults: NetworkFault[]; killAfterStatements: number | null }
  | { type: 'jumpClock'; offsetMs: number }
  | { type: 'restart' | 'toggleOnline' | 'toggleActive' | 'deliverLateRequests' }
);

const phoneIndex = nat(PHONE_COUNT - 1);

const fault = oneof(
  { weight: 4, arbitrary: constant('none' as const) },
  { weight: 2, arbitrary: constantFrom('dropResponse' as const, 'blockResponse' as const) },
  { weight: 4, arbitrary: constantFrom(...FAULTS) },
);

// Edits are weighted up, because conflicts require two of them on one entry.
const action = oneof(
  { weight: 1, arbitrary: constant('editEntry' as const) },
  { weight: 2, arbitrary: constantFrom(...(Object.keys(USER_ACTIONS) as UserAction[])) },
);

const syncStep = { phoneIndex, type: constant('sync' as const), faults: array(fault, { maxLength: 4 }) };

const step: Arbitrary<Step> = oneof(
  {
    weight: 12,
    arbitrary: record({ phoneIndex, type: constant('userAction' as const), action, targetIndex: nat(5) }),
  },
  { weight: 7, arbitrary: record({ ...syncStep, killAfterStatements: constant(null) }) },
  {
    weight: 3,
    arbitrary: record({ ...syncStep, killAfterStatements: option(integer({ min: 1, max: 60 })) }),
  },
  {
    weight: 1,
    arbitrary: record({
      phoneIndex,
      type: constant('jumpClock' as const),
      offsetMs: constantFrom(-400 * DAY, -10 * MINUTE, 31 * MINUTE, 400 * DAY),
    }),
  },
  {
    weight: 3,
    arbitrary: record({
      phoneIndex,
      type: constantFrom(...(['restart', 'toggleOnline', 'toggleActive', 'deliverLateRequests'] as const)),
    }),
  },
);

export const schedule = array(step, { maxLength: 70, size: 'max' });
