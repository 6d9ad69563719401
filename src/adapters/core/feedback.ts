import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Cue, Feedback } from '../../ports/system';

const CUES: Record<Cue, { sound: number; haptic(): Promise<void> }> = {
  pause: {
    sound: require('../../../assets/sounds/pause.wav'),
    haptic: () => notificationAsync(NotificationFeedbackType.Warning),
  },
  resume: {
    sound: require('../../../assets/sounds/resume.wav'),
    haptic: () => notificationAsync(NotificationFeedbackType.Success),
  },
  alert: {
    sound: require('../../../assets/sounds/alert.wav'),
    haptic: () => notificationAsync(NotificationFeedbackType.Error),
  },
  lap: {
    sound: require('../../../assets/sounds/lap.wav'),
    haptic: () => impactAsync(ImpactFeedbackStyle.Medium),
  },
  countdown: {
    sound: require('../../../assets/sounds/countdown.wav'),
    haptic: () => impactAsync(ImpactFeedbackStyle.Light),
  },
  step: {
    sound: require('../../../assets/sounds/step.wav'),
    haptic: () => impactAsync(ImpactFeedbackStyle.Heavy),
  },
};

export function createFeedback(): Feedback {
  const players: Partial<Record<Cue, AudioPlayer>> = {};
  let audioMode: Promise<void> | undefined;

  async function play(cue: Cue): Promise<void> {
    audioMode ??= setAudioModeAsync({
      interruptionMode: 'mixWithOthers',
      shouldPlayInBackground: true,
      playsInSilentMode: true,
    });
    await audioMode;
    const player = (players[cue] ??= createAudioPlayer(CUES[cue].sound));
    await player.seekTo(0);
    player.play();
  }

  return {
    cue(cue) {
      // A browser blocks sound and vibration until the page has been touched.
      if (Platform.OS === 'web' && navigator.userActivation?.hasBeenActive === false) return;
      // A device without a speaker or a motor must not interrupt a ride.
      void Promise.allSettled([play(cue), CUES[cue].haptic()]);
    },
  };
}
