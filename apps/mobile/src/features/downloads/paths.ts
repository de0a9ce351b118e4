import { randomUUID } from 'expo-crypto';

const DEFAULT_AUDIO_EXTENSION = '.mp3';

export const getUserDirectory = (userId: string) => `downloads/${userId}`;

export const generateLocalPath = (userId: string) => `${getUserDirectory(userId)}/${randomUUID()}`;

export const getContentPath = (localPath: string) => `${localPath}/content.json`;

export const getCoverPath = (localPath: string) => `${localPath}/cover`;

/** Keeps the extension of `url`, because iOS chooses a decoder by it. */
export function getAudioPath(localPath: string, fileIndex: number, url: string): string {
  const extension = /\.\w{2,4}$/.exec(new URL(url).pathname)?.[0] ?? DEFAULT_AUDIO_EXTENSION;
  return `${localPath}/audio-${fileIndex}${extension}`;
}
