export * from './Composer';
export * from './MessageBubble';
export * from './MessageList';
export * from './PhotoThumbnail';
export * from './PhotoViewer';
export * from './ThreadEvent';
export * from './ThreadLayout';
