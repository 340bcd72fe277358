"""Likes, comments and the notices that follow from them."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from dev.seed.comment_texts import COMMENT_TEXTS_BY_SAMPLE_NAME, GENERAL_COMMENT_TEXTS
from dev.seed.context import SeedContext
from dev.seed.drawing_texts import DRAWING_TEXTS_BY_SAMPLE_NAME
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.like import Like
from sketchtally.models.notice import Notice, NoticeType

_MIN_LIKE_COUNT = 2
_COMMENTER_COUNT_CHOICES = (0, 0, 1, 1, 2, 2, 3)
_MAX_RESPONSE_DELAY = timedelta(hours=14)
_MAX_UNREAD_AGE = timedelta(days=2)
_COMMENT_TEXTS_BY_TITLE = {
    text.title: COMMENT_TEXTS_BY_SAMPLE_NAME[sample_name]
    for sample_name, texts in DRAWING_TEXTS_BY_SAMPLE_NAME.items()
    for text in texts
}


async def seed_community(context: SeedContext) -> None:
    notices = []
    for drawing in await context.session.scalars(select(Drawing).order_by(Drawing.created_at)):
        other_user_ids = [
            user.id for user in context.members_by_handle.values() if user.id != drawing.user_id
        ]
        likes = _build_likes(context, drawing, other_user_ids)
        comments = _build_comments(context, drawing, other_user_ids)
        drawing.like_count, drawing.comment_count = len(likes), len(comments)
        context.session.add_all([*likes, *comments])
        notices += _build_notices(context, drawing, likes, comments)
    # Notices reference comments, so the comments are inserted first.
    await context.session.flush()
    context.session.add_all(notices)


def _build_likes(context: SeedContext, drawing: Drawing, user_ids: list[UUID]) -> list[Like]:
    like_count = context.random_generator.randint(_MIN_LIKE_COUNT, len(user_ids))
    return [
        Like(
            drawing_id=drawing.id,
            user_id=user_id,
            created_at=_choose_response_time(context, drawing.created_at),
        )
        for user_id in context.random_generator.sample(user_ids, like_count)
    ]


def _build_comments(context: SeedContext, drawing: Drawing, user_ids: list[UUID]) -> list[Comment]:
    generator = context.random_generator
    commenter_count = generator.choice(_COMMENTER_COUNT_CHOICES)
    candidate_texts = [
        *_COMMENT_TEXTS_BY_TITLE.get(drawing.title, []),
        *generator.sample(GENERAL_COMMENT_TEXTS, commenter_count),
    ]
    comments = []
    for user_id, text in zip(
        generator.sample(user_ids, commenter_count),
        generator.sample(candidate_texts, commenter_count),
        strict=True,
    ):
        for author_id, body in ((user_id, text.body), (drawing.user_id, text.reply)):
            if body:
                comments.append(
                    Comment(id=uuid4(), drawing_id=drawing.id, user_id=author_id, body=body)
                )
    times = sorted(_choose_response_time(context, drawing.created_at) for _ in comments)
    for comment, created_at in zip(comments, times, strict=True):
        comment.created_at = created_at
    return comments


def _build_notices(
    context: SeedContext, drawing: Drawing, likes: list[Like], comments: list[Comment]
) -> list[Notice]:
    notices = [
        Notice(type=NoticeType.DRAWING_COMMENTED, comment_id=row.id, created_at=row.created_at)
        for row in comments
        if row.user_id != drawing.user_id
    ]
    latest_like_time = max(like.created_at for like in likes)
    notices.append(Notice(type=NoticeType.DRAWING_LIKED, created_at=latest_like_time))
    for notice in notices:
        notice.user_id, notice.drawing_id = drawing.user_id, drawing.id
        if notice.created_at + _MAX_UNREAD_AGE < context.current_time:
            notice.read_at = notice.created_at + _MAX_UNREAD_AGE
    return notices


def _choose_response_time(context: SeedContext, post_time: datetime) -> datetime:
    """Return an instant soon after `post_time` and not after the current time."""
    max_delay = min(_MAX_RESPONSE_DELAY, context.current_time - post_time)
    return post_time + max_delay * context.random_generator.random()
