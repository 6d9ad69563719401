import { useState, type ReactNode } from 'react';
import { DeletedRidesCard } from '../../components/devices/DeletedRidesCard';
import { GroupNotices } from '../../components/devices/GroupNotices';
import { GroupSettingsCard } from '../../components/devices/GroupSettingsCard';
import { HowSyncWorksCard, UnlinkedCard } from '../../components/devices/IntroCards';
import { LinkSheet } from '../../components/devices/LinkSheet';
import { MembersCard } from '../../components/devices/MembersCard';
import { ProfileChoiceCard } from '../../components/devices/ProfileChoiceCard';
import { SyncStandingCard } from '../../components/devices/SyncStandingCard';
import { Columns, Loaded, Screen } from '../../components/ui';
import { useDevices } from '../../src/hooks/sync/useDevices';
import type { LinkingRole } from '../../src/services/sync/pairing/linkingService';

export default function DevicesScreen(): ReactNode {
  const stored = useDevices();
  const [role, setRole] = useState<LinkingRole | null>(null);
  return (
    <Screen width="columns">
      <Loaded from={stored}>
        {(overview) => (
          <Columns
            first={
              overview && overview.stage !== 'closed' ? (
                <>
                  {overview.profileQuestion && <ProfileChoiceCard question={overview.profileQuestion} />}
                  <GroupNotices overview={overview} />
                  <SyncStandingCard overview={overview} />
                  <MembersCard members={overview.members} onShowCode={() => setRole('holder')} />
                </>
              ) : (
                <UnlinkedCard wasLinked={overview !== null} onLink={setRole} />
              )
            }
            second={
              <>
                <DeletedRidesCard showsEmpty={overview !== null} />
                <GroupSettingsCard overview={overview} onEnterCode={() => setRole('joiner')} />
                <HowSyncWorksCard />
              </>
            }
          />
        )}
      </Loaded>
      {role && <LinkSheet as={role} onClose={() => setRole(null)} />}
    </Screen>
  );
}
