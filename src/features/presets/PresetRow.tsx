import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconButton,
  IconTile,
  SPACING,
  Text,
  TouchArea,
  useIsLargeText,
} from '../../ui';
import { formatList, joinCaptions } from '../../ui/format';
import { describePreset } from './presetDraft';
import type { Preset } from './presets';

interface PresetRowProps {
  preset: Preset;
  onEdit: () => void;
}

export function PresetRow({ preset, onEdit }: PresetRowProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const roleNames = uniq(preset.roles.map(({ displayName }) => displayName));
  return (
    <TouchArea style={styles.row} pressedStyle={styles.pressed} onPress={onEdit}>
      {!isLargeText && <IconTile icon="flashFilled" tint="brand" />}
      <View accessible style={styles.text}>
        <Text variant="body2Strong">{preset.name}</Text>
        <Text variant="caption1">
          {joinCaptions([describePreset(preset), preset.justification])}
        </Text>
        <Text variant="caption1" color="textSecondary" style={styles.roleNames}>
          {formatList(roleNames)}
        </Text>
      </View>
      <IconButton
        icon="edit"
        iconSize={20}
        accessibilityLabel={`Edit ${preset.name}`}
        onPress={onEdit}
      />
    </TouchArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.m,
    paddingVertical: SPACING.m,
    paddingLeft: SPACING.l,
    paddingRight: SPACING.xs,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  text: { flex: 1, marginRight: -SPACING.m },
  roleNames: { marginTop: SPACING.xs },
}));
