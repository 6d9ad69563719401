import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useStore } from 'zustand';
import { i18n } from '../../i18n';
import type { LinkingRole, LinkingService, LinkingState } from '../../services/sync/pairing/linkingService';
import { useApp } from '../useApp';

interface Linking extends Pick<LinkingService, 'enterCode' | 'typeNumber' | 'confirmLinked'> {
  state: LinkingState;
  /** Joining another group would take this device out of its own. */
  isInGroup: boolean;
  startAgain(): void;
}

/** An attempt lasts as long as its sheet. A holder's begins at once, and a joiner's when the code is entered. */
export function useLinking(role: LinkingRole): Linking {
  const { linking, linkingState, sync } = useApp();
  const [isInGroup] = useState(sync.isLinked);
  useEffect(() => {
    if (role === 'holder') void linking.showCode();
    return linking.cancel;
  }, [linking, role]);
  return {
    ...linking,
    isInGroup,
    state: useStore(linkingState),
    startAgain: role === 'holder' ? linking.showCode : linking.cancel,
  };
}

export function useSecondsUntil(epochMs: number): number {
  const { clock } = useApp().ports;
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.every(1000, () => setNow(clock.now())), [clock]);
  return Math.max(0, Math.round((epochMs - now) / 1000));
}

/** Spaces and dashes between the digits make no difference. */
export function useDigitsForm(length: number): UseFormReturn<{ digits: string }> {
  const digits = z
    .string()
    .normalize('NFKC')
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(new RegExp(`^\\d{${length}}$`), i18n.t('sync.pairing.needsDigits', { digits: length }));
  return useForm({ resolver: zodResolver(z.object({ digits })), defaultValues: { digits: '' } });
}
