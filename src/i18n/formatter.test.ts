import { explain } from './explain';
import { createFormatter } from './formatter';

const metric = createFormatter('metric');
const imperial = createFormatter('imperial');

test('figures follow the rider’s units', () => {
  expect(metric.distance(42_195)).toMatchObject({ value: '42.2', unit: 'km' });
  expect(imperial.distance(42_195)).toMatchObject({ value: '26.2', unit: 'mi' });
  expect(imperial.height(1000).value).toBe('3,281');
  expect(metric.speed(10).value).toBe('36.0');
});

test('a missing value is a dash, and zero has no sign', () => {
  expect([metric.power(null).text, metric.percent(-0.04, 1).text, metric.number(-12)]).toEqual([
    '–',
    '0.0%',
    '−12',
  ]);
});

test('times read as on a stopwatch, or in words', () => {
  expect([65, 3600].map(metric.stopwatch)).toEqual(['1:05', '1:00:00']);
  expect([0, 45, 90, 3599, 5400].map(metric.duration)).toEqual([
    '0 min',
    '45 s',
    '1 min 30 s',
    '1 h',
    '1 h 30 min',
  ]);
});

test('text inside a message is never read as a placeholder', () => {
  expect(explain(new Error('$t(common.save) {{x}} <b>'))).toContain('$t(common.save) {{x}} <b>');
});
