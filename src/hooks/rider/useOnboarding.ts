import { useState } from 'react';
import type { Permission } from '../../ports/system';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useRiderForm, type RiderForm } from './useRiderForm';

export type PermissionStep = 'bluetooth' | 'health';

interface Onboarding {
  form: RiderForm;
  step: 'rider' | PermissionStep;
  stepNumber: number;
  stepCount: number;
  advance: Action<[{ askPermission: boolean }]>;
}

export function useOnboarding(): Onboarding {
  const { rider, ports } = useApp();
  const form = useRiderForm();
  const [index, setIndex] = useState(0);
  const permissions: Record<PermissionStep, Permission | undefined> = {
    health: ports.healthStore?.permission,
    bluetooth: ports.radio?.permission,
  };
  const steps = ['rider' as const, ...(['health', 'bluetooth'] as const).filter((step) => permissions[step])];
  const step = steps[index];

  const advance = useAction(({ askPermission }: { askPermission: boolean }) =>
    form.handleSubmit(async (answers) => {
      if (askPermission && step !== 'rider') await permissions[step]?.request();
      if (index + 1 < steps.length) setIndex(index + 1);
      else await rider.enrol(answers);
    })(),
  );

  return { form, step, stepNumber: index + 1, stepCount: steps.length, advance };
}
