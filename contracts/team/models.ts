import { MEGABYTE } from '../media';
import { getBusinessPath, getUserPath } from '../paths';

// firestore.rules repeats these limits.
export const MAX_TEAM_TEXT_LENGTH = 4000;
export const MAX_FILE_BYTES = 25 * MEGABYTE;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_VOICE_NOTE_SEC = 5 * 60;
export const WAVEFORM_LENGTH = 28;

/** The length of `TeamChannel.recentMessages`, and so the highest unread count. */
export const MAX_RECENT_MESSAGE_COUNT = 100;

export type AttachmentDetails =
  | { kind: 'photo'; width: number; height: number }
  /** `waveform` has one digit per bar, from 0 (silence) to 9. */
  | { kind: 'voice'; durationSec: number; waveform: string }
  | { kind: 'file'; fileName: string };

export type Attachment = AttachmentDetails & {
  mediaKey: string;
  mediaBytes: number;
  contentType: string;
};

/** A message as its author writes it. With an attachment, `text` is a caption and may be empty. */
export type NewTeamMessage = {
  id: string;
  channelId: string;
  authorId: string;
  text: string;
} & ({ kind: 'text' } | Attachment);

export type TeamMessage<Time = number> = NewTeamMessage & { sentAt: Time };

export interface MessageHeader<Time = number> {
  id: string;
  authorId: string;
  sentAt: Time;
}

/** The server's summary of a thread. It exists from the thread's first message on. */
export interface TeamChannel<Time = number> {
  id: string;
  kind: 'shop' | 'direct';
  /** Empty for the shop channel, whose members are the current members of the business. */
  memberIds: string[];
  /** Newest first. Unread counts derive from it, so they read no message. */
  recentMessages: MessageHeader<Time>[];
  /** The preview of `recentMessages[0]`. */
  lastMessagePreview: string;
}

export interface ReadMarker {
  /** The channel id. */
  id: string;
  /** The `sentAt` of the newest message that the user has seen. It never decreases. */
  readUntilMs: number;
}

export function getTeamChannelsPath(businessId: string): string {
  return `${getBusinessPath(businessId)}/teamChannels`;
}

export function getTeamMessagesPath(businessId: string, channelId: string): string {
  return `${getTeamChannelsPath(businessId)}/${channelId}/messages`;
}

export function getReadMarkersPath(userId: string): string {
  return `${getUserPath(userId)}/readMarkers`;
}

/** The key ends with `authorId`, so that erasure also finds an upload whose message was never sent. */
export function getTeamMediaKey(
  businessId: string,
  { id, channelId, authorId }: Pick<NewTeamMessage, 'id' | 'channelId' | 'authorId'>,
): string {
  return `${getTeamMessagesPath(businessId, channelId)}/${id}/${authorId}`;
}
