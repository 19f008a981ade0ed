import { exitWithError, runExpo } from './expo';

runExpo('browser', ['export', '--platform', 'web']).catch(exitWithError);
