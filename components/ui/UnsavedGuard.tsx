import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { UnsavedDialog } from './ConfirmDialog';

/** Asks before a screen with unsaved typing is left. */
export function UnsavedGuard({ when }: { when: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <UnsavedDialog onDiscard={() => navigation.dispatch(leaving)} onKeep={() => setLeaving(null)} />
    )
  );
}
