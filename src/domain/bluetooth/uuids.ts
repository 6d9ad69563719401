const standard = (short: string): string => `0000${short}-0000-1000-8000-00805f9b34fb`;

export const SERVICES = {
  fitnessMachine: standard('1826'),
  cyclingPower: standard('1818'),
  speedCadence: standard('1816'),
  heartRate: standard('180d'),
  battery: standard('180f'),
  deviceInformation: standard('180a'),
  tacx: '6e40fec1-b5a3-f393-e0a9-e50e24dcca9e',
  wahoo: 'a026ee0b-0a7d-4ab3-97fa-f1500f9feb8b',
};

export const SCANNED_SERVICES = [
  SERVICES.fitnessMachine,
  SERVICES.cyclingPower,
  SERVICES.speedCadence,
  SERVICES.heartRate,
  SERVICES.tacx,
  SERVICES.wahoo,
];

export const CHARACTERISTICS = {
  feature: standard('2acc'),
  bikeData: standard('2ad2'),
  powerRange: standard('2ad8'),
  controlPoint: standard('2ad9'),
  machineStatus: standard('2ada'),
  cyclingPower: standard('2a63'),
  speedCadence: standard('2a5b'),
  heartRate: standard('2a37'),
  battery: standard('2a19'),
  modelNumber: standard('2a24'),
  tacxData: '6e40fec2-b5a3-f393-e0a9-e50e24dcca9e',
  tacxControl: '6e40fec3-b5a3-f393-e0a9-e50e24dcca9e',
  wahooControl: 'a026e005-0a7d-4ab3-97fa-f1500f9feb8b',
};

/** The four digits that tell our characteristics apart, such as 2AD9. */
export const shortUuid = (uuid: string): string => uuid.slice(4, 8).toUpperCase();
