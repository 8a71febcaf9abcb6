import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import { IBMPlexSerif_600SemiBold } from '@expo-google-fonts/ibm-plex-serif/600SemiBold';
import { loadAsync } from 'expo-font';

/** Includes the icon font, because a map marker is a snapshot and cannot wait for it. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
    IBMPlexSans_700Bold,
    IBMPlexSerif_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
}
