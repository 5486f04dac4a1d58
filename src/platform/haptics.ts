import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** The light tap of something snapping into place. A phone that cannot give it loses nothing. */
export function hapticTick() {
  // Android's own feedback needs no permission, unlike its vibrator.
  const felt =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  void Promise.allSettled([felt]);
}
