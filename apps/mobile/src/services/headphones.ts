import { requireOptionalNativeModule } from 'expo';

interface AudioOutputModule {
  addListener(eventName: 'headphonesDisconnect', listener: () => void): { remove(): void };
}

/**
 * Calls `listener` when Android reroutes audio to the speaker, and returns the unsubscribe
 * function. modules/audio-output is absent in Expo Go, and on iOS, whose players pause themselves.
 */
export function subscribeToHeadphonesDisconnect(listener: () => void): () => void {
  const audioOutput = requireOptionalNativeModule<AudioOutputModule>('AudioOutput');
  const subscription = audioOutput?.addListener('headphonesDisconnect', listener);
  return () => subscription?.remove();
}
