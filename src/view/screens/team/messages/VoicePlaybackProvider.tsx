import { createContext, use, type ReactNode } from 'react';
import { useAudioPlayback, type AudioPlayback } from '../../../../hooks/useAudioPlayback';

const VoicePlaybackContext = createContext<AudioPlayback | null>(null);

/** Holds a thread's playback, so that a voice note keeps playing when its row scrolls out of view. */
export function VoicePlaybackProvider({ children }: { children: ReactNode }) {
  return <VoicePlaybackContext value={useAudioPlayback()}>{children}</VoicePlaybackContext>;
}

export function useVoicePlayback(): AudioPlayback {
  const audioPlayback = use(VoicePlaybackContext);
  if (!audioPlayback) {
    throw new Error('useVoicePlayback requires a VoicePlaybackProvider');
  }
  return audioPlayback;
}
