export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** For each quantity, the shown unit and how many stored units (m, m/s, kg) make one of it. */
export const UNITS = {
  metric: {
    distance: { name: 'km', size: 1000 },
    height: { name: 'm', size: 1 },
    speed: { name: 'kmh', size: 1 / 3.6 },
    weight: { name: 'kg', size: 1 },
  },
  imperial: {
    distance: { name: 'mi', size: 1609.344 },
    height: { name: 'ft', size: 0.3048 },
    speed: { name: 'mph', size: 0.44704 },
    weight: { name: 'lb', size: 0.45359237 },
  },
} as const;

export type Quantity = keyof (typeof UNITS)['metric'];
