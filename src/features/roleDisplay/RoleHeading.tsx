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
  /** Moves below the text at large text sizes. */
  trailing?: ReactNode;
}

export function RoleHeading(props: RoleHeadingProps): ReactElement {
  const { role, caption, note, noteColor = 'textSecondary', trailing } = props;
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      <RoleTile role={role} />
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
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  column: { alignItems: 'flex-start', gap: SPACING.s },
  text: { flex: 1, marginLeft: SPACING.xs },
  stackedText: { alignSelf: 'stretch' },
});
