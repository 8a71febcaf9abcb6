import NetInfo from '@react-native-community/netinfo';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Alert, Appearance, Share } from 'react-native';

import type { Confirmation, DeviceServices } from '../services';
import { openNativeDatabase } from './native-database';
import { NativeDateTimeField } from './native-date-time-field';
import { nativeLocation } from './native-location';
import { NativeMapView } from './native-map-view';

// The default reachability probe calls Google. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

function showConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      confirmation.title,
      confirmation.message,
      [
        { text: confirmation.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmation.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export const nativeServices: DeviceServices = {
  openDatabase: openNativeDatabase,
  location: nativeLocation,
  // isConnected is null while the state is unknown; requests are attempted in that case.
  subscribeToConnectivity: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  confirm: showConfirmation,
  share: async (message) => void (await Share.share({ message })),
  openUrl: async (url) => void (await Linking.openURL(url)),
  openSystemSettings: () => Linking.openSettings(),
  playHaptic: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
  MapView: NativeMapView,
  DateTimeField: NativeDateTimeField,
};
