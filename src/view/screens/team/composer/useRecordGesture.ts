import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { VoiceRecorder } from './useVoiceRecorder';

const MAX_TAP_DURATION_MS = 350;
const CANCEL_DISTANCE = 90;

/**
 * Hold to record, release to send, slide left to cancel. A tap, or a screen reader's activation,
 * starts a recording that runs until the next one sends it.
 */
export function useRecordGesture({ recording, start, send, cancel }: VoiceRecorder) {
  const touchRef = useRef<{ pageX: number; timeMs: number; wasRecording: boolean }>(undefined);
  const [isHeld, setIsHeld] = useState(false);

  function endTouch(): void {
    touchRef.current = undefined;
    setIsHeld(false);
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const wasRecording = recording !== undefined;
    touchRef.current = { pageX: nativeEvent.pageX, timeMs: nativeEvent.timestamp, wasRecording };
    if (!wasRecording) {
      setIsHeld(true);
      void start();
    }
  }

  function handleMove({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    if (touch && !touch.wasRecording && touch.pageX - nativeEvent.pageX > CANCEL_DISTANCE) {
      endTouch();
      void cancel();
    }
  }

  function handleRelease({ nativeEvent }: GestureResponderEvent): void {
    const touch = touchRef.current;
    endTouch();
    if (
      touch &&
      (touch.wasRecording || nativeEvent.timestamp - touch.timeMs > MAX_TAP_DURATION_MS)
    ) {
      void send();
    }
  }

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: handleGrant,
    onResponderMove: handleMove,
    onResponderRelease: handleRelease,
    // If the system takes the touch, the recording continues as after a tap.
    onResponderTerminate: endTouch,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => (recording ? send() : start()),
  };
  return { isHeld, handlers };
}
