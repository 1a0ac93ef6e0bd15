import type { NewTeamMessage } from './models';

/** Describes `message` for the chat list and for a notification. */
export function getMessagePreview(message: NewTeamMessage): string {
  switch (message.kind) {
    case 'text':
      return message.text;
    case 'photo':
      return message.text ? `Photo · ${message.text}` : 'Photo';
    case 'voice': {
      const seconds = String(message.durationSec % 60).padStart(2, '0');
      return `Voice note · ${Math.floor(message.durationSec / 60)}:${seconds}`;
    }
    case 'file':
      return message.fileName;
  }
}
