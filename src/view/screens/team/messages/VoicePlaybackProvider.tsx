import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useAudioPlayback, type AudioPlayback } from '../../../../hooks/useAudioPlayback';

const VoicePlaybackContext = createContext<AudioPlayback | null>(null);

/** Holds a thread's playback, so that a voice note keeps playing when its row scrolls out of view. */
export function VoicePlaybackProvider({ children }: { children: ReactNode }) {
  const audioPlayback = useAudioPlayback();
  const isFocused = useIsFocused();

  // The thread stays mounted below a screen that a notification opens.
  const stopPlayback = useEffectEvent(audioPlayback.stop);
  useEffect(() => {
    if (!isFocused) {
      stopPlayback();
    }
  }, [isFocused]);

  return <VoicePlaybackContext value={audioPlayback}>{children}</VoicePlaybackContext>;
}

export function useVoicePlayback(): AudioPlayback {
  const audioPlayback = use(VoicePlaybackContext);
  if (!audioPlayback) {
    throw new Error('useVoicePlayback requires a VoicePlaybackProvider');
  }
  return audioPlayback;
}
