import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ButtonBar,
  ErrorDetails,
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
      <ScrollContent style={styles.content}>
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
