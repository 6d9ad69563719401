export const figures = {
  power: 'Power',
  heartRate: 'Heart rate',
  cadence: 'Cadence',
  speed: 'Speed',
  grade: 'Grade',
  distance: 'Distance',
  elevation: 'Elevation',
  gain: 'Gain',
  duration: 'Duration',
  time: 'Time',
  surface: 'Surface',
} as const;

export const surfaces = {
  paved: 'Paved',
  gravel: 'Gravel',
  dirt: 'Dirt',
  cobbles: 'Cobbles',
  unknown: 'Unknown',
} as const;

export const rideTypes = {
  road: 'Road',
  gravel: 'Gravel',
  mtb: 'MTB',
  enduro: 'Enduro',
  ebike: 'E-bike',
} as const;

export const rideKinds = { indoor: 'Indoor', outdoor: 'Outdoor' } as const;

export const deviceKinds = {
  phone: 'Phone',
  tablet: 'Tablet',
  desktop: 'Desktop',
  tv: 'TV',
  watch: 'Watch',
} as const;

export const bands = {
  endurance: 'Endurance',
  tempo: 'Tempo',
  threshold: 'Threshold',
  vo2: 'VO2 max',
  anaerobic: 'Anaerobic',
} as const;

export const glossary = {
  explain: 'What does {{term}} mean?',
  terms: {
    ftp: {
      short: 'FTP',
      name: 'Functional Threshold Power',
      meaning:
        'The most power that you can hold for about an hour; your zones and training load are measured against it.',
    },
    np: {
      short: 'NP',
      name: 'Normalized Power',
      meaning: 'The steady power that would have tired you as much as this ride’s surges and rests did.',
    },
    if: {
      short: 'IF',
      name: 'Intensity Factor',
      meaning:
        'How hard a ride was for you: its Normalized Power divided by your FTP, so 1.00 is an all-out hour.',
    },
    tss: {
      short: 'TSS',
      name: 'Training Stress Score',
      meaning: 'A ride’s training load, from how long and how hard it was: an all-out hour scores 100.',
    },
    cp: {
      short: 'CP',
      name: 'Critical Power',
      meaning:
        'The highest power that you can settle at, found from your best 3 and 12 minutes of the last 90 days.',
    },
    wPrime: {
      short: 'W′',
      name: 'W′ (W prime)',
      meaning:
        'The reserve of energy that you spend above Critical Power, and that refills when you ease off.',
    },
    fitness: {
      short: 'Fitness',
      name: 'Fitness (CTL)',
      meaning: 'Your daily training load averaged over about six weeks; it rises slowly as you train.',
    },
    fatigue: {
      short: 'Fatigue',
      name: 'Fatigue (ATL)',
      meaning:
        'Your daily training load averaged over about a week; it jumps after hard days and fades with rest.',
    },
    form: {
      short: 'Form',
      name: 'Form',
      meaning:
        'Fitness minus fatigue, before rounding: above zero you are fresh, and below −30 you need to recover.',
    },
    erg: {
      short: 'ERG',
      name: 'ERG mode',
      meaning: 'The trainer holds the target watts for you, whatever your gear and cadence.',
    },
    zones: {
      short: 'Zones',
      name: 'Training zones',
      meaning:
        'Bands of effort: Z1–2 is easy enough to chat, Z3–4 is hard but steady, and Z5 and above lasts only minutes.',
    },
    phenotype: {
      short: 'Phenotype',
      name: 'Rider phenotype',
      meaning:
        'The kind of rider you are, from how your 5 s, 1 min, 5 min and 20 min bests compare for your weight.',
    },
  },
} as const;
