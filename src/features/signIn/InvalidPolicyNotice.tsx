import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useManagedPolicy } from '../../session/serviceHooks';
import { Notice, SPACING, Text } from '../../ui';

/** Names each managed key that blocks sign-in, with its cause. */
export function InvalidPolicyNotice(): ReactElement {
  const { signInBlockers } = useManagedPolicy();
  return (
    <Notice
      tone="danger"
      title="Your organisation’s settings are invalid"
      message="Ask your IT team to correct them."
    >
      {signInBlockers.map(({ key, cause }) => (
        <Text key={key} variant="caption1" style={styles.cause}>
          <Text variant="caption1Strong">{key}:</Text> {cause}
        </Text>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  cause: { width: '100%', marginTop: SPACING.s },
});
