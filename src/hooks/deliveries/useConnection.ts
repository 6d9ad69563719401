import type { ServiceId } from '../../domain/records/delivery';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';

export function useConnection(id: ServiceId): { setAutoUpload: Action<[boolean]>; disconnect: Action } {
  const { connections } = useApp();
  return {
    setAutoUpload: useAction((isOn: boolean) => connections.setAutoUpload(id, isOn)),
    disconnect: useAction(() => connections.disconnect(id)),
  };
}
