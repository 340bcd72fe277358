import type {NoticeResponse} from '../../types/ApiSchema';
import {formatDate} from './dateHelper';
import {formatQuantity} from './textHelper';

/** A sentence in two parts. The subject is emphasized. */
interface NoticeText {
  subject: string;
  predicate: string;
}

export function getNoticeText(notice: NoticeResponse): NoticeText {
  const {actor, drawing, month, otherActorCount} = notice;
  const handle = actor?.handle ?? '';
  const title = drawing?.title ? `“${drawing.title}”` : null;
  switch (notice.type) {
    case 'drawing_liked':
      return {
        subject:
          otherActorCount > 0
            ? `${handle} and ${formatQuantity(otherActorCount, 'other')}`
            : handle,
        predicate: `liked ${title ?? 'your drawing'}`,
      };
    case 'drawing_commented':
      return {
        subject: handle,
        predicate: `commented on ${title ?? 'your drawing'}`,
      };
    case 'drawing_removed':
      return {
        subject: title ?? 'Your drawing',
        predicate: 'was removed by an admin',
      };
    case 'comment_removed':
      return {subject: 'Your comment', predicate: 'was removed by an admin'};
    case 'prize_draw_won':
      return {
        subject: 'You won',
        predicate: `${formatDate(month ?? '', 'month')}'s prize draw!`,
      };
  }
}
