import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_BAR_TEXT_SCALE, useAnnouncement, useEasedValue } from '../accessibility';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../icons/IconTile';
import { RADIUS, SHADOWS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { useToaster, type Toast } from './toaster';

function ToastCard({ tone, icon, title, message }: Toast): ReactElement {
  const styles = useStyles();
  const { dismissToast } = useToaster();
  const translateY = useEasedValue(0, SPACING.xl);
  useAnnouncement(title);
  useAnnouncement(message);

  return (
    <Animated.View role="status" style={[styles.toast, { transform: [{ translateY }] }]}>
      <IconTile icon={icon} tint={tone} size="small" />
      <View style={styles.text}>
        <Text variant="body2Strong" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption1" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
            {message}
          </Text>
        )}
      </View>
      <IconButton
        icon="dismiss"
        iconSize={18}
        accessibilityLabel="Dismiss"
        onPress={dismissToast}
      />
    </Animated.View>
  );
}

export function ToastHost(): ReactElement | undefined {
  const { toast } = useStore(useToaster().store);
  return toast && <ToastCard {...toast} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.l,
    right: SPACING.l,
    bottom: SPACING.m,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.m,
    paddingVertical: SPACING.s,
    borderRadius: RADIUS.card,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.raised,
  },
  text: { flex: 1, paddingLeft: SPACING.m, paddingVertical: SPACING.xs },
}));
