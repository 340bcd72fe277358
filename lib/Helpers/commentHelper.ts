import type {CommentResponse, PageCommentResponse} from '../../types/ApiSchema';

export function excludeComment(
  pages: PageCommentResponse[],
  commentId: string,
): PageCommentResponse[] {
  return pages.map(page => ({
    ...page,
    items: page.items.filter(({id}) => id !== commentId),
  }));
}

/** Adds `comment` to the list's final page, if that is loaded. A refetch may have added it already. */
export function appendComment(
  pages: PageCommentResponse[],
  comment: CommentResponse,
): PageCommentResponse[] {
  return excludeComment(pages, comment.id).map(page =>
    page.nextCursor ? page : {...page, items: [...page.items, comment]},
  );
}
