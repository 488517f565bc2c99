import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../../navigation/stack';
import { Card, IconTile, ListRow, Notice, Sheet, StatusMessage } from '../../../ui';
import { formatDate, formatTime } from '../../../ui/format';
import { useUnlockMethod } from '../../lock/useUnlockMethod';
import { FieldSection } from '../FieldSection';
import { describeBreak } from '../integrity/describeBreak';
import { useAuditReader } from '../useAuditReader';
import { describeEntry } from './describeEntry';
import { listEntryFields } from './listEntryFields';

export function EntrySheet({ navigation, route }: ScreenProps<'AuditEntry'>): ReactElement {
  const { seq } = route.params;
  const reader = useAuditReader();
  const { firstBreak } = useStore(reader.checkpointStore);
  const unlockMethod = useUnlockMethod();
  const entry = reader.readEntry(seq);
  const sheetProps = { title: `Entry #${seq}`, onClose: navigation.goBack };

  if (!entry) {
    return (
      <Sheet {...sheetProps}>
        <StatusMessage
          icon="documentFilled"
          tint="neutral"
          title="No longer in the log"
          message="An earlier export may still have this entry."
        />
      </Sheet>
    );
  }

  const { title, subtitle, icon, tone } = describeEntry(entry, unlockMethod.name);
  const timeMs = Date.parse(entry.timestamp);
  const breakText = firstBreak?.seq === seq ? describeBreak(firstBreak) : undefined;
  return (
    <Sheet {...sheetProps} subtitle={`${formatDate(timeMs)} at ${formatTime(timeMs)}`}>
      {breakText && (
        <Notice tone="danger" title={breakText.title} message={breakText.explanation} />
      )}
      <Card>
        <ListRow
          title={title}
          isTitleStrong
          subtitle={subtitle}
          leading={<IconTile icon={icon} tint={tone} />}
        />
      </Card>
      {listEntryFields(entry).map((section) => (
        <FieldSection key={section.title} {...section} />
      ))}
    </Sheet>
  );
}
