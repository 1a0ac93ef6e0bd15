import type { ActionInput } from '../../../../contracts/actions';

export interface DraftPhoto extends Pick<
  ActionInput<'createAttachmentUpload'>,
  'contentType' | 'byteCount'
> {
  relativePath: string;
}

export interface ReplyDraft {
  text: string;
  photo?: DraftPhoto;
  /** Set by the first attempt to send and cleared by an edit, so that a repeat cannot duplicate it. */
  messageId?: string;
}

/** Returns the draft of this content, or undefined if there is no content. */
export function createDraft(text: string, photo?: DraftPhoto): ReplyDraft | undefined {
  return text === '' && !photo ? undefined : { text, photo };
}

/** Text that is being sent stays in the stored draft, in front of whatever is typed meanwhile. */
export function joinDraftText(sendingText: string, typedText: string): string {
  return [sendingText, typedText].filter(text => text !== '').join('\n');
}

/** The inverse of joinDraftText. */
export function getTypedText(draftText: string, sendingText: string): string {
  return sendingText !== '' && draftText.startsWith(sendingText)
    ? draftText.slice(sendingText.length).replace(/^\n/, '')
    : draftText;
}
