import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LaunchView } from '../../src/app/LaunchView';
import type { FakeDevice } from '../platform/fakeDevice';

/** Stands in for the native window that shows the launch screen while the app is not active. */
export function PrivacyCover({ device }: { device: FakeDevice }): ReactElement | null {
  if (useStore(device).appState !== 'background') {
    return null;
  }
  return (
    <View style={StyleSheet.absoluteFill}>
      <LaunchView />
    </View>
  );
}
