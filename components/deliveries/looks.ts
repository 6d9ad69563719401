import type { Remedy } from '../../src/domain/deliveries/standing';
import type { Delivery, Destination } from '../../src/domain/records/delivery';
import type { Tone } from '../../src/theme';
import type { IconName } from '../ui';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const DESTINATION_LOOKS: Record<Destination, Look> = {
  activity_a: { icon: 'people', tone: 'plan' },
  activity_b: { icon: 'stats-chart', tone: 'speed' },
  route_service: { icon: 'map', tone: 'route' },
  health: { icon: 'heart', tone: 'heart' },
};

export const STATUS_LOOKS: Record<Delivery['status'], Look> = {
  pending: { icon: 'time', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  off: { icon: 'remove-circle', tone: 'muted' },
};

export const REMEDY_ICONS: Record<Remedy, IconName> = {
  send: 'arrow-up-circle',
  retry: 'refresh',
  takeOver: 'arrow-up-circle',
  connect: 'link',
  signIn: 'log-in',
  allow: 'lock-open',
  openSettings: 'settings',
};
