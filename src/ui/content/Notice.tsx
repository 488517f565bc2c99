import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { Icon, type IconName } from '../icons/Icon';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme, type Tone } from '../theme/theme';
import { ErrorDetails } from './ErrorDetails';
import { Text } from './Text';

export interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  details?: string;
  /** Marks a notice inside a Touchable. */
  hasChevron?: boolean;
  /** TextLink actions. */
  children?: ReactNode;
}

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'info',
  neutral: 'info',
  success: 'checkmarkCircle',
  warning: 'warning',
  danger: 'errorCircle',
};

export function Notice(props: NoticeProps): ReactElement {
  const { tone, icon, title, message, details, hasChevron, children } = props;
  const { foreground, background } = useTheme().tints[tone];
  useAnnouncement(tone === 'danger' ? (title ?? message) : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: background }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.body}>
        {title !== undefined && (
          <Text variant="body2Strong" style={{ color: foreground }}>
            {title}
          </Text>
        )}
        <Text variant="caption1" style={title === undefined && { color: foreground }}>
          {message}
        </Text>
        <ErrorDetails details={details} />
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevronRight" size={18} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.s, padding: SPACING.m, borderRadius: RADIUS.button },
  body: { flex: 1, gap: SPACING.xxs },
  chevron: { alignSelf: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
