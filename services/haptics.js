import * as Haptics from "expo-haptics";

// A device without a vibration motor rejects, which must not interrupt the action.
function ignoreRejection(promise) {
  promise.catch(() => {});
}

export const deviceHaptics = {
  playSelection: () => ignoreRejection(Haptics.selectionAsync()),
  playPulse: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft)),
  playSuccess: () =>
    ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
