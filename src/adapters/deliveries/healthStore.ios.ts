import * as HealthKit from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';
import type { CorePorts } from '../../ports/core';
import type { HealthStore } from '../../ports/deliveries';
import { createHealthKitWriter } from './healthKitWriter';

/** An iPad has none before iPadOS 17. */
export const createHealthStore = (_core: CorePorts): HealthStore | undefined =>
  HealthKit.isHealthDataAvailable()
    ? createHealthKitWriter(HealthKit, () => Linking.openURL('x-apple-health://'))
    : undefined;
