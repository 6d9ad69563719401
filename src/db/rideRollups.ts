import { MAX_RIDE_DAYS } from '../domain/activity/timeline';
import { mergeBests } from '../domain/metrics/bests';
import { findCopies } from '../domain/metrics/overlap';
import { shiftDate, type LocalDate } from '../utils/localDate';
import type { Transaction } from './database';
import { fitnessRepository } from './repositories/fitnessRepository';
import { rideRepository } from './repositories/rideRepository';

const monthOf = (date: LocalDate): string => date.slice(0, 7);

/** Two recordings of one outing can start either side of midnight, so the next days are judged too. */
async function refreshCopiesAround(tx: Transaction, date: LocalDate): Promise<LocalDate[]> {
  const nearby = await rideRepository.selectFields(
    tx,
    ['id', 'localDate', 'startAt', 'elapsedS', 'durationS', 'tssSource', 'breaksS', 'isEbike', 'workout'],
    // A ride of several days may have started long before.
    'WHERE local_date BETWEEN ? AND ? AND start_at + elapsed_s * 1000 > ?',
    [shiftDate(date, -2 - MAX_RIDE_DAYS), shiftDate(date, 2), Date.parse(shiftDate(date, -2))],
  );
  const copies = findCopies(nearby);
  const [from, to] = [shiftDate(date, -1), shiftDate(date, 1)];
  await tx.run(
    'DELETE FROM ride_copies WHERE id IN (SELECT id FROM rides WHERE local_date BETWEEN ? AND ?)',
    [from, to],
  );
  for (const { id, localDate } of nearby) {
    const countedId = copies.get(id);
    if (countedId && localDate >= from && localDate <= to) {
      await tx.run('INSERT INTO ride_copies (id, counted_ride_id) VALUES (?, ?)', [id, countedId]);
    }
  }
  return [from, to];
}

async function refreshMonth(tx: Transaction, month: string): Promise<void> {
  const [from, to] = [`${month}-01`, `${month}-31`];
  const days = await tx.all<{ date: LocalDate; tss: number }>(
    `SELECT local_date AS date, sum(tss) AS tss FROM counted_rides
     WHERE local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [from, to],
  );
  if (days.length === 0) return tx.run('DELETE FROM ride_months WHERE month = ?', [month]);
  await tx.run('INSERT OR REPLACE INTO ride_months (month, tss_by_day, bests) VALUES (?, ?, ?)', [
    month,
    JSON.stringify(days.map(({ date, tss }) => [Number(date.slice(8)), tss])),
    JSON.stringify(mergeBests(await fitnessRepository.curvesBetween(tx, from, to))),
  ]);
}

/** Rebuilds what derives from the rides of each date that a trigger has marked, whoever wrote them. */
export async function refreshRideRollups(tx: Transaction): Promise<void> {
  const outdated = await tx.all<{ date: LocalDate }>(
    'SELECT DISTINCT local_date AS date FROM outdated_ride_dates',
  );
  const months = new Set<string>();
  for (const { date } of outdated) {
    for (const edge of await refreshCopiesAround(tx, date)) months.add(monthOf(edge));
  }
  for (const month of months) await refreshMonth(tx, month);
  await tx.run('DELETE FROM outdated_ride_dates');
}
