import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../accessibility';
import type { IconName } from '../icons/Icon';
import { IconTile } from '../icons/IconTile';
import { SPACING } from '../theme/metrics';
import type { Tint } from '../theme/theme';
import { Text } from './Text';

export interface StatusMessageProps {
  icon: IconName;
  tint: Tint;
  title: string;
  message?: string;
  /** `hero` fills and centres itself in an otherwise empty screen. `large` heads a dialog. */
  size?: 'hero' | 'large';
  /** Buttons or details below the message. */
  children?: ReactNode;
}

export function StatusMessage(props: StatusMessageProps): ReactElement {
  const { icon, tint, title, message, size = 'hero', children } = props;
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.container, size === 'hero' && styles.hero, isLargeText && styles.fullWidth]}
    >
      <IconTile icon={icon} tint={tint} size={size} />
      <View style={styles.text}>
        <Text role="heading" variant="title2" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="body2" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.m, paddingHorizontal: SPACING.s },
  hero: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.l,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  fullWidth: { paddingHorizontal: 0 },
  text: { alignSelf: 'stretch', gap: SPACING.s },
});
