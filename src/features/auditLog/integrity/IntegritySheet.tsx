import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { MAX_ENTRY_COUNT } from '../../../audit/hashChain';
import type { ScreenProps } from '../../../navigation/stack';
import { Notice, Sheet, StatusMessage } from '../../../ui';
import { formatEntryCount } from '../entries/describeEntry';
import { FieldSection } from '../FieldSection';
import { useAuditReader } from '../useAuditReader';
import { useIntegrity } from './useIntegrity';

const CHAIN_EXPLANATION =
  'Each entry is linked to the one before it, so changing, removing or adding one would show here.';

export function IntegritySheet({ navigation }: ScreenProps<'AuditIntegrity'>): ReactElement {
  const checkpoint = useStore(useAuditReader().checkpointStore);
  const { title, summary, explanation, icon, tone } = useIntegrity();
  const { firstBreak, previousChain } = checkpoint;

  return (
    <Sheet title="Log integrity" onClose={navigation.goBack}>
      <StatusMessage
        size="large"
        icon={icon}
        tint={tone}
        title={title}
        message={explanation ?? `${summary}. ${CHAIN_EXPLANATION}`}
      />
      {firstBreak && (
        <Notice
          tone="warning"
          title="Tell your security team"
          message="Export the log and send it to them to compare with Microsoft Entra’s audit log. New entries are still recorded, and this warning stays."
        />
      )}
      {previousChain && (
        <Notice
          tone="warning"
          icon="history"
          title="This log replaced an earlier one"
          message={`The app was reset or reinstalled. The earlier log ended at #${previousChain.previousLastSeq} and isn’t part of this check.`}
        />
      )}
      <FieldSection
        title="This log"
        fields={[
          { label: 'Oldest entry', value: `#${checkpoint.firstSeq}` },
          { label: 'Newest entry', value: `#${checkpoint.lastSeq}` },
          { label: 'Newest hash', value: checkpoint.lastHash, layout: 'code' },
          { label: 'Log ID', value: checkpoint.chainId, layout: 'code' },
        ]}
        footer={`This iPhone keeps its newest ${formatEntryCount(MAX_ENTRY_COUNT)}. Microsoft Entra’s audit log remains the official record.`}
      />
    </Sheet>
  );
}
