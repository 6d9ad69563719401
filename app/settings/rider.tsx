import type { ReactNode } from 'react';
import { FtpLogCard } from '../../components/rider/FtpLogCard';
import { RiderEditorCard } from '../../components/rider/RiderEditorCard';
import { Loaded, Screen } from '../../components/ui';
import { useRiderSettings } from '../../src/hooks/rider/useRiderSettings';

export default function RiderSettingsScreen(): ReactNode {
  const { stored, removeFtpEntry } = useRiderSettings();
  return (
    <Screen>
      <Loaded from={stored}>
        {({ current, ftpLog }) => (
          <>
            {/* Deleting an entry can change the FTP in force, and the form must then show that one. */}
            <RiderEditorCard key={current.ftpW} current={current} />
            {ftpLog.length > 0 && <FtpLogCard log={ftpLog} remove={removeFtpEntry} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
