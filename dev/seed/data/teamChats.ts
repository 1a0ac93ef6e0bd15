import type { MemberKey } from '../account';
import {
  createCakePhoto,
  createRotaFile,
  createVoiceNote,
  type SeedAttachment,
} from './teamAttachments';

const MINUTES_PER_DAY = 24 * 60;

export interface SeedMessage {
  author: MemberKey;
  minutesAgo: number;
  text?: string;
  createAttachment?(): SeedAttachment | Promise<SeedAttachment>;
}

export interface SeedChat {
  /** Absent for the whole shop. */
  pair?: [MemberKey, MemberKey];
  /** Oldest first. */
  messages: SeedMessage[];
  /** How many of the last messages nobody has read. */
  unreadCount: number;
}

export const CAFE_CHATS: SeedChat[] = [
  {
    unreadCount: 2,
    messages: [
      {
        author: 'priya',
        minutesAgo: MINUTES_PER_DAY + 20,
        text: 'New counter display. What do you think?',
        createAttachment: createCakePhoto,
      },
      { author: 'owner', minutesAgo: MINUTES_PER_DAY, text: 'Lovely. Keep it for the weekend.' },
      { author: 'jo', minutesAgo: 57, createAttachment: createRotaFile },
      { author: 'priya', minutesAgo: 29, createAttachment: createVoiceNote },
      {
        author: 'ben',
        minutesAgo: 11,
        text: "Oat milk delivery is in. Two cases short, I've told the driver.",
      },
    ],
  },
  {
    pair: ['owner', 'priya'],
    unreadCount: 1,
    messages: [
      { author: 'owner', minutesAgo: 40, text: 'How did the new grinder go this morning?' },
      { author: 'priya', minutesAgo: 25, createAttachment: createVoiceNote },
    ],
  },
  {
    pair: ['owner', 'ben'],
    unreadCount: 0,
    messages: [{ author: 'owner', minutesAgo: MINUTES_PER_DAY, text: 'Can you cover Friday?' }],
  },
  {
    pair: ['owner', 'jo'],
    unreadCount: 0,
    messages: [{ author: 'jo', minutesAgo: 4 * MINUTES_PER_DAY, createAttachment: createRotaFile }],
  },
];
