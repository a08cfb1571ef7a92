export { resolutionTitle } from './EventEntry';
export { lastCommentRow, UnreadPill } from './ThreadPreview';
export { ThreadScreen } from './ThreadScreen';
export { useCommentDraft } from './useComposer';
