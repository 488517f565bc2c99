import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../directory/roles';
import { SPACING, Text, useIsLargeText, type ColorName } from '../../ui';
import { RoleTile } from './RoleTile';

interface RoleHeadingProps {
  role: Role;
  caption: string;
  /** A second caption line. */
  note?: string;
  noteColor?: ColorName;
  /** An icon, which stays opposite the tile at every text size. */
  mark?: ReactNode;
  /** Moves below the text at large text sizes. */
  trailing?: ReactNode;
}

export function RoleHeading(props: RoleHeadingProps): ReactElement {
  const { role, caption, note, noteColor = 'textSecondary', mark, trailing } = props;
  const isLargeText = useIsLargeText();
  const text = (
    <View accessible style={isLargeText ? styles.stackedText : styles.text}>
      <Text variant="body2Strong">{role.displayName}</Text>
      <Text variant="caption1" color="textSecondary">
        {caption}
      </Text>
      {note !== undefined && (
        <Text variant="caption1" color={noteColor}>
          {note}
        </Text>
      )}
    </View>
  );

  return isLargeText ? (
    <View style={styles.column}>
      <View style={styles.tileRow}>
        <RoleTile role={role} />
        {mark}
      </View>
      {text}
      {trailing}
    </View>
  ) : (
    <View style={styles.row}>
      <RoleTile role={role} />
      {text}
      {mark}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  column: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACING.s },
  tileRow: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flex: 1, marginLeft: SPACING.xs },
  stackedText: { alignSelf: 'stretch' },
});
