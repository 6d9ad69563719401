import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button, ChipGroup, ListRow, SegmentedControl, SwitchRow, Text } from '../../components/ui';
import { SERVICE_IDS, type ServiceId } from '../../src/domain/records/delivery';
import { PermissionSwitch, type SectionProps } from '../panel/section';
import { SERVICE_NAMES, type AccountView, type ServiceSwitches } from './services';

const SLOW_MS = 5000;
const FAULT_CHOICES = [
  { value: 'none', title: 'Works' },
  { value: 'fail', title: 'Fails (503)' },
  { value: 'rate_limited', title: 'Busy (429)' },
  { value: 'unauthorized', title: 'Signs out (401)' },
  { value: 'refuse', title: 'Refuses rides' },
  { value: 'lost_reply', title: 'Loses replies' },
] as const;
const SUBSCRIPTION_CHOICES = [
  { value: 'active', title: 'Active' },
  { value: 'expired', title: 'Expired' },
  { value: 'cancelled', title: 'Cancelled' },
] as const;

function ServiceAccount({ id, app, controls: { deliveries } }: SectionProps & { id: ServiceId }): ReactNode {
  const [account, setAccount] = useState<AccountView | null>(null);
  const progress = useStore(app.deliveryProgress, (state) => state[id]);
  const change = (changes: Partial<ServiceSwitches>): Promise<void> =>
    deliveries.account(id, changes).then(setAccount, app.report);
  useEffect(
    () => void deliveries.account(id).then(setAccount, () => setAccount(null)),
    [deliveries, id, progress],
  );
  const name = SERVICE_NAMES[id];
  if (!account) return <Text tone="muted">{name}: connect it to see its switches and uploads.</Text>;
  return (
    <>
      <Text variant="control">
        {name}: {account.activities.length} uploaded
      </Text>
      <ChipGroup
        label={name}
        choices={FAULT_CHOICES}
        value={account.fault}
        onChange={(fault) => change({ fault })}
      />
      <SwitchRow
        title={`Slow ${name}`}
        value={account.delayMs > 0}
        onChange={(isSlow) => change({ delayMs: isSlow ? SLOW_MS : 0 })}
      />
      {account.activities.map((activity) => (
        <ListRow
          key={activity.id}
          title={activity.name ?? activity.id}
          detail={`${activity.sport_type} · ${activity.bike_name ?? 'no bike'} · file says “${activity.file.sport}”`}
        />
      ))}
    </>
  );
}

export function ServicesSection(props: SectionProps): ReactNode {
  const { health, subscription, expireTokens } = props.controls.deliveries;
  const { workouts } = useStore(health.written);
  const queries = useQueryClient();
  return (
    <>
      {SERVICE_IDS.map((id) => (
        <ServiceAccount key={id} id={id} {...props} />
      ))}
      <Button
        variant="neutral"
        title="Expire access tokens"
        onPress={() => expireTokens().catch(props.app.report)}
      />
      <Text variant="control">Health store: {workouts.length} written</Text>
      <PermissionSwitch name="health access" permission={health.permission} />
      {workouts.map(({ rideId, name, isIndoor, distanceM, energyKcal, counts }) => (
        <ListRow
          key={rideId}
          title={name}
          detail={[
            isIndoor ? 'Indoor' : 'Outdoor',
            `${Math.round(distanceM)} m`,
            `${energyKcal} kcal`,
            ...Object.entries(counts).map(([kind, count]) => `${kind} × ${count}`),
          ].join(' · ')}
        />
      ))}
      <Text variant="control">Subscription</Text>
      <SegmentedControl
        label="Subscription"
        choices={SUBSCRIPTION_CHOICES}
        value={useStore(subscription).state}
        onChange={(state) => {
          subscription.setState({ state });
          void queries.invalidateQueries({ queryKey: ['entitlement'] });
        }}
      />
    </>
  );
}
