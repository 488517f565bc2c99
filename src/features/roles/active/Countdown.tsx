import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, Text, useTheme } from '../../../ui';
import { formatCount } from '../../../ui/format';
import {
  formatCountdown,
  getRemainingSeconds,
  SECONDS_PER_MINUTE,
} from '../../roleDisplay/formatCountdown';
import { useTickedValue } from '../../roleDisplay/useTickedValue';

interface CountdownProps {
  endTimeMs: number;
  isEndingSoon: boolean;
}

export function CountdownText({ endTimeMs, isEndingSoon }: CountdownProps): ReactElement {
  const styles = useStyles();
  const remainingSeconds = useTickedValue((nowMs) => getRemainingSeconds(endTimeMs, nowMs));
  // The label changes once a minute, so that VoiceOver does not speak every tick.
  const remainingMinutes = Math.ceil(remainingSeconds / SECONDS_PER_MINUTE);
  return (
    <Text
      role="timer"
      aria-label={`${formatCount(remainingMinutes, 'minute')} left`}
      variant="title1"
      color={isEndingSoon ? 'warning' : 'text'}
      style={styles.digits}
    >
      {formatCountdown(remainingSeconds)}
    </Text>
  );
}

/** Shows the share of the activation that is left. */
export function CountdownBar({
  startTimeMs,
  endTimeMs,
  isEndingSoon,
}: CountdownProps & { startTimeMs: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const remainingPercent = useTickedValue((nowMs) =>
    Math.ceil((100 * Math.max(0, endTimeMs - nowMs)) / (endTimeMs - startTimeMs)),
  );
  const backgroundColor = isEndingSoon ? colors.warning : colors.brand;
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${remainingPercent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  digits: { fontVariant: ['tabular-nums'], fontWeight: '600', letterSpacing: -0.6 },
  track: {
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: tints.neutral.background,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: RADIUS.pill },
}));
