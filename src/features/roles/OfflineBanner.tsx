import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountServices } from '../../session/serviceHooks';
import {
  createThemedStyles,
  Icon,
  MAX_BAR_TEXT_SCALE,
  SPACING,
  Text,
  useAnnouncement,
  useTheme,
} from '../../ui';
import { formatDate, formatTime, isSameDay } from '../../ui/format';

export function OfflineBanner({ refreshTimeMs }: { refreshTimeMs: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const nowMs = useAccountServices().serverClock.getTimeMs();
  const dateSuffix = isSameDay(refreshTimeMs, nowMs) ? '' : ` on ${formatDate(refreshTimeMs)}`;
  const message = `Offline – showing last refresh at ${formatTime(refreshTimeMs)}${dateSuffix}`;
  useAnnouncement(message);

  return (
    <View style={styles.banner}>
      <Icon name="cloudOff" size={20} color={colors.warning} />
      <Text
        variant="body2"
        color="warning"
        maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.l,
    paddingVertical: 10,
    backgroundColor: tints.warning.background,
  },
  message: { flex: 1 },
}));
