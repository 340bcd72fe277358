"""Posting a drawing. Repeating a `clientUploadId` returns the drawing that it first created."""

from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from sketchtally.achievements.schemas import AchievementResponse
from sketchtally.achievements.service import grant_achievements, list_achievements
from sketchtally.auth.viewer import Viewer
from sketchtally.challenges.schemas import CompletedChallenge
from sketchtally.challenges.tagging import tag_drawing
from sketchtally.core.dates import get_local_date, get_month
from sketchtally.core.errors import ErrorCode, InvalidInputError
from sketchtally.drawings.queries import get_visible_drawing
from sketchtally.drawings.rules import validate_local_date
from sketchtally.drawings.schemas import DrawingForm, PostedDrawingResponse
from sketchtally.live_updates.events import DrawingCreatedEvent
from sketchtally.live_updates.service import publish_event
from sketchtally.media.deletions import schedule_image_deletion
from sketchtally.media.store import ImageStore
from sketchtally.media.uploads import StoredImage, store_image
from sketchtally.models.challenge import Challenge, ChallengeDrawing
from sketchtally.models.drawing import Drawing
from sketchtally.models.user import User
from sketchtally.streaks.service import get_streak_summary
from sketchtally.streaks.theme_posts import AlreadyPostedError, has_theme_post, record_theme_post
from sketchtally.users.locking import lock_user

_SELECT_EARLIER_DRAWING = select(Drawing).filter_by(
    user_id=bindparam("user_id"), client_upload_id=bindparam("client_upload_id")
)


@dataclass(frozen=True, kw_only=True)
class PostResult:
    drawing_id: UUID
    is_repeat: bool
    earned_achievements: list[AchievementResponse]
    completed_challenges: list[CompletedChallenge]
    tagged_challenge_ids: list[UUID]


async def post_drawing(
    session: AsyncSession,
    image_store: ImageStore,
    *,
    member: Viewer,
    form: DrawingForm,
    current_time: datetime,
) -> PostResult:
    # These checks avoid the image conversion, and the member's lock makes them final below. The
    # date is read first: if a concurrent repeat has taken it, the next read finds that drawing.
    is_date_taken = form.theme_ticked and await has_theme_post(
        session, user_id=member.id, local_date=form.local_date
    )
    if earlier_result := await _find_earlier_result(session, user_id=member.id, form=form):
        return earlier_result
    validate_local_date(form.local_date, time_zone=member.time_zone, current_time=current_time)
    if is_date_taken:
        raise AlreadyPostedError(form.local_date)

    async with store_image(
        session,
        image_store,
        source=form.image.file,
        crop_rect=form.crop_rect,
        current_time=current_time,
    ) as image:
        user = await lock_user(session, user_id=member.id)
        if earlier_result := await _find_earlier_result(session, user_id=user.id, form=form):
            keys = [image.image_key, image.thumbnail_key]
            await schedule_image_deletion(
                session, image_store, keys=keys, current_time=current_time
            )
            return earlier_result
        return await _insert_drawing(
            session, user=user, form=form, image=image, current_time=current_time
        )


async def build_posted_response(
    session: AsyncSession,
    *,
    member: Viewer,
    form: DrawingForm,
    result: PostResult,
    current_time: datetime,
) -> PostedDrawingResponse:
    drawing = await get_visible_drawing(session, drawing_id=result.drawing_id, viewer_id=member.id)
    today = get_local_date(current_time, member.time_zone)
    streak_summary = await get_streak_summary(session, user_id=member.id, today=today)
    return PostedDrawingResponse(
        **dict(drawing),
        current_streak=streak_summary.current_streak,
        earned_achievements=result.earned_achievements,
        completed_challenges=result.completed_challenges,
        skipped_challenge_ids=[
            challenge_id
            for challenge_id in dict.fromkeys(form.challenge_ids)
            if challenge_id not in result.tagged_challenge_ids
        ],
    )


async def _insert_drawing(
    session: AsyncSession,
    *,
    user: User,
    form: DrawingForm,
    image: StoredImage,
    current_time: datetime,
) -> PostResult:
    drawing = Drawing(
        **asdict(image),
        user_id=user.id,
        client_upload_id=form.client_upload_id,
        title=form.title,
        caption=form.caption,
        local_date=form.local_date,
        theme_month=get_month(form.local_date) if form.theme_ticked else None,
        created_at=current_time,
    )
    session.add(drawing)
    await session.flush()
    tagging = await tag_drawing(session, drawing=drawing, challenge_ids=form.challenge_ids)
    if form.theme_ticked:
        await record_theme_post(session, user=user, drawing=drawing, current_time=current_time)
    elif not tagging.accepted_ids:
        raise InvalidInputError(
            ErrorCode.NOTHING_TO_COUNT_FOR,
            f"themeTicked is false and none of challengeIds accepts localDate {form.local_date}",
        )
    achievements = await grant_achievements(session, user_id=user.id, current_time=current_time)
    event = DrawingCreatedEvent(
        drawing_id=drawing.id,
        artist_id=user.id,
        local_date=drawing.local_date,
        is_theme_post=form.theme_ticked,
    )
    await publish_event(session, event=event)
    return PostResult(
        drawing_id=drawing.id,
        is_repeat=False,
        earned_achievements=achievements,
        completed_challenges=tagging.completed_challenges,
        tagged_challenge_ids=tagging.accepted_ids,
    )


async def _find_earlier_result(
    session: AsyncSession, *, user_id: UUID, form: DrawingForm
) -> PostResult | None:
    """Rebuild the result of the first request with this `clientUploadId`, whose response was lost.

    Whatever that request earned or completed has the drawing's own timestamp.
    """
    if form.client_upload_id is None:
        return None
    drawing = await session.scalar(
        _SELECT_EARLIER_DRAWING, {"user_id": user_id, "client_upload_id": form.client_upload_id}
    )
    if drawing is None:
        return None
    statement = (
        select(Challenge).join(ChallengeDrawing).where(ChallengeDrawing.drawing_id == drawing.id)
    )
    tagged_challenges = (await session.scalars(statement)).all()
    return PostResult(
        drawing_id=drawing.id,
        is_repeat=True,
        earned_achievements=[
            achievement
            for achievement in await list_achievements(session, user_id=user_id)
            if achievement.earned_at == drawing.created_at
        ],
        completed_challenges=[
            CompletedChallenge.model_validate(challenge)
            for challenge in tagged_challenges
            if challenge.completed_at == drawing.created_at
        ],
        tagged_challenge_ids=[challenge.id for challenge in tagged_challenges],
    )
