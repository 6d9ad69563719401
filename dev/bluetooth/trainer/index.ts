import { CHARACTERISTICS, SERVICES } from '../../../src/domain/bluetooth/uuids';
import type { Gatt, Peripheral, Wire } from '../peripheral';
import { createFtmsService, type FtmsService } from './ftmsService';
import type { Machine } from './machine';
import { createTacxService } from './tacxService';
import { createCyclingPowerService, createWahooService } from './wahooService';

const BOOT_MS = 8000;

const MODELS = {
  ftms: { name: 'Smart Trainer Sim', services: [] },
  kickr: { name: 'KICKR Sim', services: [SERVICES.cyclingPower] },
  neo: { name: 'Tacx Neo Sim', services: [SERVICES.tacx] },
};

export interface SimulatedTrainer extends Peripheral {
  endControl: FtmsService['endControl'];
}

export function createSimulatedTrainer(machine: Machine): SimulatedTrainer {
  const { hardware, effort } = machine;
  let ftms: FtmsService | null = null;

  function hasFtms(): boolean {
    const { model, ftmsSimulation, quirk } = hardware();
    return model === 'ftms' || (ftmsSimulation !== 'default' && quirk !== 'vendorOnly');
  }

  function relayedHeartRate(): number[][] {
    if (hardware().quirk === 'zeroHeartRate') return [[0x04, 0]];
    return hardware().quirk === 'oneByteHeartRate' ? [[effort().heartRateBpm]] : [];
  }

  function accept(wire: Wire): Gatt {
    const { model, quirk } = hardware();
    if (wire.uptimeMs < BOOT_MS && quirk === 'emptyDiscovery') return {};
    if (wire.uptimeMs < BOOT_MS && quirk === 'lateService') return createCyclingPowerService(machine);
    ftms = hasFtms() ? createFtmsService(machine, wire) : null;
    return {
      ...ftms?.gatt,
      ...(model === 'ftms' && { [CHARACTERISTICS.heartRate]: { packets: relayedHeartRate } }),
      ...(model === 'kickr' && createWahooService(machine, wire)),
      ...(model === 'neo' && createTacxService(machine)),
    };
  }

  return {
    accept,
    endControl: (status) => ftms?.endControl(status),
    hangsOnDisconnect: () => hardware().quirk === 'deadLink',
    advertisement() {
      const { model } = hardware();
      const { name, services } = MODELS[model];
      return {
        id: `sim-${model}`,
        name,
        services: hasFtms() ? [...services, SERVICES.fitnessMachine] : services,
      };
    },
  };
}
