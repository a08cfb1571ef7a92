export { lastCommentRow, UnreadPill } from './ThreadPreview';
export { ThreadScreen } from './ThreadScreen';
export { useCommentDraft } from './useComposer';
export { useDecision } from './useDecision';
export { resolutionTitle, timeOf } from './wording';
