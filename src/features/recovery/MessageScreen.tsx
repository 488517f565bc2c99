import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ButtonBar,
  ErrorDetails,
  IconTile,
  ListRow,
  Screen,
  ScrollContent,
  SPACING,
  StatusMessage,
  useAnnouncement,
  type StatusMessageProps,
} from '../../ui';

interface MessageScreenProps {
  status: StatusMessageProps;
  details?: string;
  buttons: ReactNode;
  children?: ReactNode;
}

/** One finding or consequence, for a ListSection inside a MessageScreen. */
export function MessageRow({
  icon,
  tint,
  title,
  message,
}: Omit<StatusMessageProps, 'size' | 'children'>): ReactElement {
  return (
    <ListRow
      isTitleStrong
      leading={<IconTile icon={icon} tint={tint} />}
      title={title}
      subtitle={message}
    />
  );
}

/** A full-screen message that the user must answer. */
export function MessageScreen({
  status,
  details,
  buttons,
  children,
}: MessageScreenProps): ReactElement {
  useAnnouncement(status.title);
  return (
    <Screen footer={<ButtonBar>{buttons}</ButtonBar>}>
      <ScrollContent hasOverflowDivider style={styles.content}>
        <View>
          <StatusMessage {...status} />
          {children}
        </View>
        <ErrorDetails details={details} isCentered />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: SPACING.s },
});
