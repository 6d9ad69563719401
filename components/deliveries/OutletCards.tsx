import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UNBLOCKED_BY, type Outlet, type Readiness } from '../../src/domain/deliveries/standing';
import type { ServiceId } from '../../src/domain/records/delivery';
import { useConnection } from '../../src/hooks/deliveries/useConnection';
import { useOpenOutlet } from '../../src/hooks/deliveries/useOutlets';
import { useDevice } from '../../src/hooks/useDevice';
import type { Tone } from '../../src/theme';
import { Button, Card, ConfirmDialog, Divider, Pill, Row, Stack, SwitchRow, Text } from '../ui';
import { DESTINATION_LOOKS, REMEDY_ICONS } from './looks';

const READINESS_TONES: Partial<Record<Readiness, Tone>> = { ready: 'success', needsSignIn: 'warning' };

/** Connects, signs in again or asks for access. It draws nothing where none of those is needed. */
export function OpenOutletButton({ outlet, isMain }: { outlet: Outlet; isMain?: boolean }): ReactNode {
  const { t } = useTranslation();
  const open = useOpenOutlet(outlet);
  const remedy = outlet.readiness === 'ready' ? null : UNBLOCKED_BY[outlet.readiness];
  if (!remedy) return null;
  const title = t(`deliveries.remedies.${remedy}`);
  return (
    <Button
      variant={isMain || remedy === 'signIn' ? 'primary' : 'outline'}
      icon={REMEDY_ICONS[remedy]}
      title={title}
      label={`${title}, ${outlet.name}`}
      busy={open.busy}
      onPress={open.run}
    />
  );
}

function OutletCard({ outlet, children }: { outlet: Outlet; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { destination, name, readiness } = outlet;
  return (
    <Stack role="group" aria-label={name}>
      <Card
        {...DESTINATION_LOOKS[destination]}
        title={name}
        subtitle={t(`connections.roles.${destination}`)}
        accessory={
          <Pill title={t(`connections.states.${readiness}`)} tone={READINESS_TONES[readiness] ?? 'muted'} />
        }
      >
        {children}
      </Card>
    </Stack>
  );
}

function ConnectionSettings({ id, outlet }: { id: ServiceId; outlet: Outlet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setAutoUpload, disconnect } = useConnection(id);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Divider />
      <SwitchRow
        title={t('connections.autoUpload')}
        detail={t(outlet.isAutomatic ? 'connections.autoUploadOn' : 'connections.autoUploadOff')}
        value={outlet.isAutomatic}
        onChange={setAutoUpload.run}
      />
      <Row gap="sm">
        {id === 'route_service' && (
          <Button
            grow
            variant="outline"
            title={t('connections.browse')}
            onPress={() => navigation.navigate('ServiceRoutes')}
          />
        )}
        <Button
          grow
          variant="neutral"
          title={t('connections.disconnect')}
          label={`${t('connections.disconnect')}, ${outlet.name}`}
          onPress={() => setIsAsking(true)}
        />
      </Row>
      {isAsking && (
        <ConfirmDialog
          destructive
          icon="unlink"
          title={t('connections.disconnectTitle', { name: outlet.name })}
          message={t('connections.disconnectBody')}
          confirmTitle={t('connections.disconnect')}
          busy={disconnect.busy}
          onConfirm={disconnect.run}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function ServiceCard({ id, outlet }: { id: ServiceId; outlet: Outlet }): ReactNode {
  const { t } = useTranslation();
  const { kind } = useDevice();
  const { readiness } = outlet;
  return (
    <OutletCard outlet={outlet}>
      {readiness === 'absent' && (
        <Text tone="muted">{t(kind === 'tv' ? 'connections.absentOnTv' : 'connections.absent')}</Text>
      )}
      {readiness === 'needsSignIn' && <Text tone="muted">{t('connections.expired')}</Text>}
      <OpenOutletButton outlet={outlet} />
      {(readiness === 'ready' || readiness === 'needsSignIn') && (
        <ConnectionSettings id={id} outlet={outlet} />
      )}
    </OutletCard>
  );
}

export function HealthStoreCard({ outlet }: { outlet: Outlet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readiness, name } = outlet;
  return (
    <OutletCard outlet={outlet}>
      {readiness !== 'disconnected' && readiness !== 'needsSignIn' && (
        <Text tone="muted">{t(`connections.health.${readiness}`, { name })}</Text>
      )}
      <OpenOutletButton outlet={outlet} />
      {readiness === 'absent' && (
        <Button
          variant="link"
          icon="phone-portrait"
          title={t('connections.linkPhone')}
          onPress={() => navigation.navigate('Devices')}
        />
      )}
    </OutletCard>
  );
}
