import * as HealthConnect from 'react-native-health-connect';
import type { CorePorts } from '../../ports/core';
import type { HealthStore } from '../../ports/deliveries';
import { createHealthConnectWriter } from './healthConnectWriter';

export const createHealthStore = (core: CorePorts): HealthStore | undefined =>
  createHealthConnectWriter(HealthConnect, core);
