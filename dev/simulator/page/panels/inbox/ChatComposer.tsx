import { useState, type ChangeEvent, type FormEvent } from 'react';
import { PHOTO_CONTENT_TYPES } from '../../../../../contracts/media';
import type { Customer } from '../../../../../functions/src/inbox/thread';
import { callPlatform, type RouteInput } from '../../../client';
import { ErrorMessage } from '../../components/ErrorMessage';
import { useAction } from '../../useAction';

type MessageContent = Pick<RouteInput<'customer_message.create'>, 'text' | 'image'>;

const SUGGESTIONS = ['When do you open?', 'Can I bring my dog?', 'Can I talk to a person?'];

async function readImage(file: File): Promise<MessageContent['image']> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const base64 = btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  const contentType = PHOTO_CONTENT_TYPES.find(candidate => candidate === file.type);
  if (!contentType) {
    throw new Error('Choose a JPEG, PNG, WebP or GIF image.');
  }
  return { contentType, base64 };
}

export function ChatComposer({ businessId, customer }: { businessId: string; customer: Customer }) {
  const [text, setText] = useState('');
  const { runAction, isPending, errorMessage } = useAction();

  function sendMessage(content: MessageContent) {
    return callPlatform('customer_message.create', businessId, {
      ...customer,
      ...content,
      messageId: crypto.randomUUID(),
    });
  }

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    void runAction(async () => {
      await sendMessage({ text });
      setText(currentText => (currentText === text ? '' : currentText));
    });
  }

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    target.value = '';
    if (file) {
      void runAction(async () => sendMessage({ image: await readImage(file) }));
    }
  }

  return (
    <form className="chat-composer stack" onSubmit={handleSubmit}>
      <div className="chips">
        {SUGGESTIONS.map(suggestion => (
          <button
            key={suggestion}
            type="button"
            disabled={isPending}
            onClick={() => runAction(() => sendMessage({ text: suggestion }))}
          >
            {suggestion}
          </button>
        ))}
      </div>
      <ErrorMessage message={errorMessage} />
      <div className="row">
        <label className="button secondary">
          Photo
          <input type="file" accept={PHOTO_CONTENT_TYPES.join()} onChange={handleFileChange} />
        </label>
        <input
          aria-label="Message"
          placeholder="Write to the shop"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button className="button" disabled={isPending || text.trim() === ''}>
          Send
        </button>
      </div>
    </form>
  );
}
