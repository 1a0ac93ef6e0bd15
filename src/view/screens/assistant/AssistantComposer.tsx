import { MAX_ASSISTANT_MESSAGE_LENGTH } from '../../../../contracts/assistant/models';
import { useIsLargeText } from '../../../design-system';
import { useDraft } from '../../../hooks/useDraft';
import type { Submission } from '../../../hooks/useSubmit';
import { selectIsOnline } from '../../../shared/redux/connectionSlice';
import { useAppSelector } from '../../../shared/redux/hooks';
import { Composer } from '../../elements/messages';

/** Holds the draft, so that a keystroke does not render the chat. A failed send restores the draft. */
export function AssistantComposer({ send }: { send: Submission<[text: string]> }) {
  const isOnline = useAppSelector(selectIsOnline);
  const isLargeText = useIsLargeText();
  const [draftText = '', updateDraft] = useDraft<string>('assistant');

  async function sendDraft() {
    const text = draftText.trim();
    updateDraft(() => undefined);
    if (!(await send.submit(text))) {
      updateDraft(typedSince => (typedSince ? `${text} ${typedSince}` : text));
    }
  }

  return (
    <Composer
      isAboveTabBar
      placeholder={isLargeText ? 'Ask here' : 'Ask about flights'}
      text={draftText}
      maxLength={MAX_ASSISTANT_MESSAGE_LENGTH}
      isSendDisabled={!isOnline}
      isSending={send.isSubmitting}
      onChangeText={text => updateDraft(() => text || undefined)}
      onSend={sendDraft}
    />
  );
}
