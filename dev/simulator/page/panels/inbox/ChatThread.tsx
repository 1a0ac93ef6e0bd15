import { formatTime } from '../../formatTime';
import type { ChatMessage } from './chats';

export function ChatThread({ messages }: { messages: ChatMessage[] }) {
  return (
    <div className="chat-thread" role="log" aria-label="Messages" tabIndex={0}>
      <div>
        {messages.length === 0 && (
          <p className="hint">Ask the shop something, or ask for a person.</p>
        )}
        {messages.map(({ id, sender, staffName = 'Staff', text, imageUrl, recordedAtMs }) => (
          <div key={id} className={`bubble ${sender}`}>
            {sender !== 'customer' && (
              <strong>{sender === 'ai' ? 'AI assistant' : staffName}</strong>
            )}
            {imageUrl && <img src={imageUrl} alt="Attachment" />}
            <p>{text}</p>
            {recordedAtMs && <time>{formatTime(recordedAtMs)}</time>}
          </div>
        ))}
      </div>
    </div>
  );
}
