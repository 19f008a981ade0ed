import { availableParallelism } from 'node:os';

import { exitWithError, runExpo } from './expo';

runExpo('browser', ['export', '--platform', 'web', '--max-workers', String(availableParallelism())]).catch(
  exitWithError,
);
