import { StatusPill } from '..';

/** A card's row for the latest comment of a record, if it has one. */
export const lastCommentRow = ({ lastComment }) =>
  lastComment && {
    icon: 'chat-bubble-outline',
    text: `${lastComment.userName}: ${lastComment.text}`,
    lines: 1,
  };

export const UnreadPill = ({ count }) =>
  count > 0 ? <StatusPill tone="info" icon="mark-chat-unread" label={`${count} unread`} /> : null;
