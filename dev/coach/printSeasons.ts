import { formOf } from '../../src/domain/metrics/trainingLoad';
import { sessionTitle } from '../../src/i18n/coachWords';
import { sum } from '../../src/utils/numbers';
import { SIMULATED_RIDERS, simulateSeason } from './riders';

// Prints simulated seasons week by week, for reading a change to the coach's rules.
const wanted = process.argv.slice(2);
for (const [name, rider] of Object.entries(SIMULATED_RIDERS)) {
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  console.log(`\n${name}`);
  for (const { plan, days } of simulateSeason(rider)) {
    const doneTss = Math.round(sum(days.map(({ outing }) => outing?.tss ?? 0)));
    const hours = (sum(days.map(({ briefing }) => briefing.session.durationS)) / 3600).toFixed(1);
    const form = Math.round(Math.min(...days.map(({ briefing }) => formOf(briefing.load))));
    const sessions = days.map(({ briefing: { session }, outing }) => {
      if (session.tss === 0) return outing ? `(rode ${Math.round(outing.tss)})` : '–';
      return `${sessionTitle(session)} ${session.durationS / 60}′${outing ? '' : ' (missed)'}`;
    });
    console.log(
      `${plan.startDate} ${plan.type} (${plan.cause}) ${doneTss}/${plan.plannedTss} TSS, ${hours} h, Form ${form}`,
    );
    console.log(`  ${sessions.join(' | ')}`);
  }
}
