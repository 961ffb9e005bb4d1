import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

// On Android only this call works without the VIBRATE permission, and only a few of its kinds exist before Android 11.
const feedback = (android: AndroidHaptics, ios: ImpactFeedbackStyle) => () =>
  void (
    Platform.OS === "android"
      ? performAndroidHapticsAsync(android)
      : impactAsync(ios)
  ).catch(() => undefined);

export const phoneHaptics = {
  confirm: feedback(AndroidHaptics.Virtual_Key, ImpactFeedbackStyle.Light),
  remove: feedback(AndroidHaptics.Long_Press, ImpactFeedbackStyle.Medium),
};
