import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useServices } from '../../../session/serviceHooks';
import {
  Chip,
  createThemedStyles,
  FieldError,
  FieldLabel,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '../../../ui';
import { formatDuration } from '../../../ui/format';
import { listDurationShortcuts, listDurationSteps } from './durationSteps';

interface DurationFieldProps {
  durationMinutes: number;
  maxDurationMinutes: number;
  hint?: string;
  /** Shown below the value. */
  caption?: string;
  error?: string;
  onChange: (durationMinutes: number) => void;
}

export function DurationField(props: DurationFieldProps): ReactElement {
  const { durationMinutes, maxDurationMinutes, hint, caption, error, onChange } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { haptics } = useServices().platform;
  const steps = listDurationSteps(maxDurationMinutes);

  function selectDuration(minutes: number): void {
    haptics.playFeedback('selection');
    onChange(minutes);
  }

  function stepToDuration(minutes: number): void {
    selectDuration(minutes);
    // VoiceOver's focus stays on the button, so it would not read the new value.
    AccessibilityInfo.announceForAccessibility(formatDuration(minutes));
  }

  function renderStepButton(label: string, icon: IconName, step: number | undefined): ReactElement {
    return (
      <Touchable
        aria-label={label}
        disabled={step === undefined}
        style={styles.stepButton}
        onPress={() => stepToDuration(step ?? durationMinutes)}
      >
        <Icon name={icon} color={step === undefined ? colors.stroke : colors.text} />
      </Touchable>
    );
  }

  return (
    <View style={styles.field}>
      <FieldLabel label="Duration" hint={hint} />
      <View style={styles.stepper}>
        {renderStepButton(
          'Decrease duration',
          'subtract',
          steps.findLast((step) => step < durationMinutes),
        )}
        <View accessible style={styles.value}>
          <Text testID="duration" variant="title1" isCentered>
            {formatDuration(durationMinutes)}
          </Text>
          {caption !== undefined && (
            <Text variant="caption1" color="textSecondary" isCentered>
              {caption}
            </Text>
          )}
        </View>
        {renderStepButton(
          'Increase duration',
          'add',
          steps.find((step) => step > durationMinutes),
        )}
      </View>
      <View role="radiogroup" aria-label="Common durations" style={styles.shortcuts}>
        {listDurationShortcuts(maxDurationMinutes).map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={minutes === durationMinutes}
            style={styles.shortcut}
            onPress={() => selectDuration(minutes)}
          />
        ))}
      </View>
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  field: { gap: SPACING.s },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepButton: {
    padding: SPACING.m,
    borderRadius: RADIUS.button,
    backgroundColor: tints.neutral.background,
  },
  value: { flex: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  shortcut: { flexGrow: 1, minWidth: 56, paddingHorizontal: 6 },
}));
