import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ExportFailure } from '../../../audit/auditExport';
import { Notice, SPACING, TextLink } from '../../../ui';

interface ExportFailureNoticeProps {
  failure: ExportFailure;
  onRetry: () => void;
  onDismiss: () => void;
}

const MESSAGES: Record<ExportFailure, string> = {
  notRecorded: 'The export couldn’t be added to the log. Free up some storage, then try again.',
  fileNotWritten: 'The file couldn’t be saved. Free up some storage, then try again.',
  notShared: 'The share sheet couldn’t send the file. Try again, or choose another app.',
  cancelled: 'The app was locked or hidden before the file was ready, so nothing was shared.',
};

/** Pinned above the list, so that it is seen however far the list has been scrolled. */
export function ExportFailureNotice(props: ExportFailureNoticeProps): ReactElement {
  const { failure, onRetry, onDismiss } = props;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      <Notice tone="danger" title="Export failed" message={MESSAGES[failure]}>
        <TextLink label="Try again" color="danger" onPress={onRetry} />
        <TextLink label="Dismiss" color="danger" onPress={onDismiss} />
      </Notice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // At the largest text sizes, the notice scrolls instead of displacing the list.
  frame: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  content: { paddingHorizontal: SPACING.l, paddingTop: SPACING.l },
});
