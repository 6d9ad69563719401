import * as backup from './backup';
import * as bluetooth from './bluetooth';
import * as coach from './coach';
import * as common from './common';
import * as deliveries from './deliveries';
import * as desktop from './desktop';
import * as history from './history';
import * as maps from './maps';
import * as recording from './recording';
import * as ride from './ride';
import * as rideFiles from './rideFiles';
import * as rider from './rider';
import * as routes from './routes';
import * as sync from './sync';
import * as vocabulary from './vocabulary';
import * as watch from './watch';
import * as workouts from './workouts';

/** Each export of each file is one group of keys. */
export const en = {
  ...backup,
  ...bluetooth,
  ...coach,
  ...common,
  ...deliveries,
  ...desktop,
  ...history,
  ...maps,
  ...recording,
  ...ride,
  ...rideFiles,
  ...rider,
  ...routes,
  ...sync,
  ...vocabulary,
  ...watch,
  ...workouts,
} as const;
