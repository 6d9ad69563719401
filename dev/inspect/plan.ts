import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { formOf } from '../../src/domain/metrics/trainingLoad';
import { EVENT_KINDS, EVENT_PRIORITIES } from '../../src/domain/records/season';
import { i18n } from '../../src/i18n';
import { reasonInWords } from '../../src/i18n/coachWords';
import { createFormatter } from '../../src/i18n/formatter';
import { draftOf, ridden } from '../testing/ridden';
import { startTestDevice } from '../testing/testDevice';
import type { Inspector } from './inspector';

const positive = z.number().positive();
const caseSchema = z.object({
  today: z.iso.date(),
  rider: z.object({
    weight_kg: positive,
    ftp_w: positive.nullish(),
    max_hr: positive,
    weekly_hours: positive.nullish(),
  }),
  rides: z
    .array(
      z.object({
        date: z.iso.date(),
        duration_s: positive.max(86_400),
        power_w: z.number().nonnegative().nullish(),
      }),
    )
    .default([]),
  events: z
    .array(
      z.object({
        kind: z.enum(EVENT_KINDS),
        start_date: z.iso.date(),
        end_date: z.iso.date().nullish(),
        priority: z.enum(EVENT_PRIORITIES).nullish(),
      }),
    )
    .default([]),
});

export const inspect: Inspector = async (path) => {
  const parsed = caseSchema.safeParse(JSON.parse(new TextDecoder().decode(readFileSync(path))));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { today, rider, rides, events } = parsed.data;
  const { app } = await startTestDevice({
    rider: { weightKg: rider.weight_kg, ftpW: rider.ftp_w ?? null, maxHr: rider.max_hr },
  });
  await app.rider.edit({ weeklyHours: rider.weekly_hours ?? null });

  // A day's rides follow one another, since overlapping ones would count as one outing.
  const riddenS = new Map<string, number>();
  rides.sort((a, b) => a.date.localeCompare(b.date) || a.duration_s - b.duration_s);
  for (const { date, duration_s, power_w } of rides) {
    const earlierS = riddenS.get(date) ?? 0;
    riddenS.set(date, earlierS + duration_s + 60);
    const start = new Date(Date.parse(date) + earlierS * 1000).toISOString();
    await app.rides.add(draftOf(start, ridden([duration_s, { powerW: power_w }])));
  }
  for (const { kind, start_date, end_date, priority } of events) {
    const dates = { startDate: start_date, endDate: end_date ?? start_date };
    const unstated = { name: i18n.t(`events.kinds.${kind}`), goal: '', registered: false, gpxRouteId: null };
    await app.events.add({ kind, priority: priority ?? 'C', ...dates, ...unstated });
  }

  const [{ load, session }, { weeks }] = await Promise.all([
    app.coach.briefing(today),
    app.coach.outlook(today),
  ]);
  await app.stop();
  return {
    ...load,
    form: formOf(load),
    today: {
      kind: session.kind,
      tss: session.tss,
      duration_s: session.durationS,
      reason: reasonInWords(session.reason, createFormatter('metric')),
    },
    weeks: weeks.map((week) => ({
      start_date: week.startDate,
      type: week.type,
      tss: week.plannedTss,
      mix_pct: week.mixPct,
    })),
  };
};
