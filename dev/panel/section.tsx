import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '../../components/ui';
import type { App } from '../../src/bootstrap';
import type { SwitchedPermission } from '../core/switchedPermission';
import type { DevControls } from '../devPorts';

export interface SectionProps {
  app: App;
  controls: DevControls;
}

export function PermissionSwitch({
  name,
  permission,
}: {
  name: string;
  permission: SwitchedPermission;
}): ReactNode {
  const { state } = useStore(permission.store);
  return (
    <SwitchRow
      title={`Deny ${name}`}
      value={state === 'denied'}
      onChange={(isDenied) => permission.store.setState({ state: isDenied ? 'denied' : 'granted' })}
    />
  );
}
