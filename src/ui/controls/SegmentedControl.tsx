import { useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, useEasedValue } from '../accessibility';
import { Text } from '../content/Text';
import { joinCaptions } from '../format';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: readonly { value: Value; label: string; count: number }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

const SEGMENT_HEIGHT = 34;
const TRACK_PADDING = SPACING.xxs;

/** Fluent's pill control, in the header's colours. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(0);
  const thumbWidth = Math.max(0, trackWidth - 2 * TRACK_PADDING) / segments.length;
  const thumbIndex = useEasedValue(segments.findIndex(({ value }) => value === selectedValue));
  const translateX = thumbIndex.interpolate({ inputRange: [0, 1], outputRange: [0, thumbWidth] });

  return (
    <View
      role="tablist"
      style={styles.track}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View style={[styles.thumb, { width: thumbWidth, transform: [{ translateX }] }]} />
      {segments.map(({ value, label, count }, index) => (
        <Touchable
          key={value}
          role="tab"
          aria-selected={value === selectedValue}
          // iOS has no trait for this role, so VoiceOver would read it as plain text.
          accessibilityHint={`Tab ${index + 1} of ${segments.length}`}
          hitSlop={(MIN_TOUCH_TARGET - SEGMENT_HEIGHT) / 2}
          style={styles.segment}
          onPress={() => onSelect(value)}
        >
          <Text
            variant={value === selectedValue ? 'body2Strong' : 'body2'}
            color={value === selectedValue ? 'onHeaderThumb' : 'onHeader'}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          >
            {joinCaptions([label, count > 0 && String(count)])}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerTrack,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.headerThumb,
  },
  segment: { flex: 1, minHeight: SEGMENT_HEIGHT, alignItems: 'center', justifyContent: 'center' },
}));
