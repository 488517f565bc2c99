import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../ui';
import { WHITE } from '../ui/theme/brandColors';

const STORYBOARD_BACKGROUND_COLOR = '#0c3b5e';
const STORYBOARD_MARK_SIZE = 96;

/** Repeats LaunchScreen.storyboard while the services load, so that the launch does not flash. */
export function LaunchView(): ReactElement {
  return (
    <View style={styles.screen}>
      <Icon name="shieldKeyholeFilled" size={STORYBOARD_MARK_SIZE} color={WHITE} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: STORYBOARD_BACKGROUND_COLOR,
  },
});
