import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PAIRING_CODE_DIGITS } from '../../src/contracts/sync';
import { useLinking } from '../../src/hooks/sync/useLinking';
import { useSyncServerUrl } from '../../src/hooks/sync/useSyncServer';
import { explain } from '../../src/i18n/explain';
import { CONFIRMATION_DIGITS } from '../../src/services/sync/pairing/exchange';
import type { LinkingRole } from '../../src/services/sync/pairing/linkingService';
import { Banner, Button, LoadingState, Sheet, Text } from '../ui';
import { DigitsEntry, ShownDigits } from './Digits';
import { Countdown, InPersonWarning, Verdict } from './LinkSteps';
import { ServerRow } from './ServerRow';

function HolderSteps({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { state, typeNumber, startAgain } = useLinking('holder');
  switch (state.step) {
    case 'showCode':
      return (
        <>
          <Text tone="muted">{t('sync.pairing.showCodeBody')}</Text>
          <ShownDigits name={t('sync.pairing.code')} digits={state.code} />
          <Countdown expiresAt={state.expiresAt} />
          <InPersonWarning />
        </>
      );
    case 'typeNumber':
      return (
        <>
          <Text tone="muted">{t('sync.pairing.typeNumberBody')}</Text>
          <DigitsEntry
            label={t('sync.pairing.number')}
            length={CONFIRMATION_DIGITS}
            submitTitle={t('sync.pairing.confirm')}
            onSubmit={typeNumber}
          />
          <InPersonWarning />
        </>
      );
    case 'linked':
      return (
        <Verdict
          icon="checkmark"
          tone="success"
          title={t('sync.pairing.linked')}
          message={t('sync.pairing.linkedBody')}
        >
          <Button title={t('common.done')} onPress={onClose} />
        </Verdict>
      );
    case 'failed':
      return (
        <Verdict
          icon="close"
          tone="danger"
          title={t('sync.pairing.failedTitle')}
          message={explain(state.error)}
        >
          <Button icon="refresh" title={t('sync.pairing.tryAgain')} onPress={startAgain} />
        </Verdict>
      );
    default:
      return <LoadingState />;
  }
}

function JoinerSteps({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { state, isInGroup, enterCode, confirmLinked } = useLinking('joiner');
  switch (state.step) {
    case 'showNumber':
      return (
        <>
          <Text tone="muted">{t('sync.pairing.showNumberBody')}</Text>
          <ShownDigits name={t('sync.pairing.number')} digits={state.number} />
          <InPersonWarning />
        </>
      );
    case 'confirmLinked':
    case 'finishing':
      return (
        <Verdict
          icon="eye"
          tone="primary"
          title={t('sync.pairing.confirmTitle')}
          message={t('sync.pairing.confirmBody')}
        >
          <Button
            title={t('sync.pairing.confirmYes')}
            busy={state.step === 'finishing'}
            onPress={confirmLinked}
          />
          <Button
            variant="neutral"
            title={t('sync.pairing.confirmNo')}
            disabled={state.step === 'finishing'}
            onPress={onClose}
          />
        </Verdict>
      );
    case 'joined':
      return (
        <Verdict
          icon="checkmark"
          tone="success"
          title={t('sync.pairing.joinedTitle')}
          message={t('sync.pairing.joinedBody')}
        >
          <Button title={t('common.done')} onPress={onClose} />
        </Verdict>
      );
    default:
      return (
        <>
          <Text tone="muted">{t('sync.pairing.enterCodeBody')}</Text>
          {isInGroup && (
            <Banner
              kind="warning"
              title={t('sync.pairing.leavesGroupTitle')}
              detail={t('sync.pairing.leavesGroupBody')}
            />
          )}
          {state.step === 'failed' && <Banner kind="error" title={explain(state.error)} />}
          <DigitsEntry
            label={t('sync.pairing.code')}
            length={PAIRING_CODE_DIGITS}
            submitTitle={t('common.continue')}
            busy={state.step === 'connecting'}
            onSubmit={enterCode}
          />
          {state.step === 'failed' && <ServerRow />}
          <InPersonWarning />
        </>
      );
  }
}

/** Links this device with another. It needs no rider and no navigator, so onboarding can show it too. */
export function LinkSheet({ as: role, onClose }: { as: LinkingRole; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const Steps = role === 'holder' ? HolderSteps : JoinerSteps;
  return (
    <Sheet title={t('sync.pairing.title')} onClose={onClose}>
      {useSyncServerUrl() ? (
        <Steps onClose={onClose} />
      ) : (
        <>
          <Banner title={t('sync.server.missingTitle')} detail={t('sync.server.missing')} />
          <ServerRow />
        </>
      )}
    </Sheet>
  );
}
