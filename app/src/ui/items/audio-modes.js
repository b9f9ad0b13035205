// Arguments for expo-audio's setAudioModeAsync. iOS resets every field that a call leaves out.

/** Audible with the ring switch off. */
export const PLAYBACK_AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };

export const RECORDING_AUDIO_MODE = { ...PLAYBACK_AUDIO_MODE, allowsRecording: true };
