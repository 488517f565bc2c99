import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useServices, useSessionState } from '../../session/serviceHooks';
import { Screen, ScrollContent, SPACING, Text, useTheme } from '../../ui';
import { useBranding } from '../branding/useBranding';
import { AuditLogButton } from './AuditLogButton';
import { RingedAppMark, SignInGradient } from './SignInArtwork';
import { SignInPanel } from './SignInPanel';

/** At the largest text sizes, the panel needs half of the screen. */
const MAX_TITLE_SCALE = 1.35;
const MAX_TAGLINE_SCALE = 2;

export function SignInScreen(): ReactElement {
  const { colors } = useTheme();
  const { appTitle, tagline } = useBranding();
  const hasAuditEntries = useStore(useServices().auditLog.checkpointStore).lastSeq > 0;
  const isSigningIn = useSessionState().currentSession?.status === 'signingIn';

  return (
    <Screen
      backdrop={{ artwork: <SignInGradient />, topColor: colors.heroStart }}
      footer={<SignInPanel />}
    >
      <ScrollContent style={styles.hero}>
        <RingedAppMark />
        <Text
          role="heading"
          variant="largeTitle"
          color="onHero"
          isCentered
          maxFontSizeMultiplier={MAX_TITLE_SCALE}
          style={styles.title}
        >
          {appTitle}
        </Text>
        <Text color="onHero" isCentered maxFontSizeMultiplier={MAX_TAGLINE_SCALE}>
          {tagline}
        </Text>
      </ScrollContent>
      {hasAuditEntries && !isSigningIn && (
        <View style={styles.corner}>
          <AuditLogButton />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', justifyContent: 'center', gap: SPACING.s, overflow: 'hidden' },
  title: { marginTop: SPACING.xxl },
  corner: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
