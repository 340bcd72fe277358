from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from dev.seed.context import SeedContext
from sketchtally.blocks.comment_counts import recount_comments
from sketchtally.models.comment import Comment
from sketchtally.models.drawing import Drawing
from sketchtally.models.report import ReportStatus, ReportTargetType
from sketchtally.reports.moderation import resolve_report
from sketchtally.reports.service import create_report

# Reported content is older than every report and than the feed's first page.
_CONTENT_AGE = timedelta(days=4)


async def seed_moderation(context: SeedContext) -> None:
    """Add open reports on a drawing, a comment and a member, and one resolved report."""
    await _add_removed_comment(context)

    drawing = await _find_drawing(context, artist_handle="crosshatch")
    drawing.caption = "PRINTS 50% OFF this week only!! Message me for the discount code."
    drawing_target = ReportTargetType.DRAWING, drawing.id
    await _add_report(context, drawing_target, "bluewash", "Spam or advertising", age_hours=26)
    await _add_report(
        context, drawing_target, "gesso", "Not their own work: it is from a book", age_hours=20
    )

    comment = await _add_comment(context, "smudge", "Did you even try? Just give up.")
    comment_target = ReportTargetType.COMMENT, comment.id
    await _add_report(context, comment_target, "petal_pusher", "Unkind or abusive", age_hours=5)

    member_target = ReportTargetType.MEMBER, comment.user_id
    await _add_report(
        context, member_target, "half_pan", "Keeps putting beginners down", age_hours=2
    )


async def _add_removed_comment(context: SeedContext) -> None:
    comment = await _add_comment(context, "ochre_owl", "Want 10,000 followers? Message me today.")
    target = ReportTargetType.COMMENT, comment.id
    report_id = await _add_report(context, target, "ochre_owl", "Spam or advertising", age_hours=72)
    await resolve_report(
        context.session,
        context.image_store,
        report_id=report_id,
        status=ReportStatus.ACTIONED,
        admin_id=context.members_by_handle["tally_admin"].id,
        current_time=context.current_time - timedelta(hours=70),
    )


async def _find_drawing(context: SeedContext, *, artist_handle: str) -> Drawing:
    statement = (
        select(Drawing)
        .where(
            Drawing.user_id == context.members_by_handle[artist_handle].id,
            Drawing.created_at < context.current_time - _CONTENT_AGE,
        )
        .order_by(Drawing.created_at.desc())
        .limit(1)
    )
    return (await context.session.scalars(statement)).one()


async def _add_comment(context: SeedContext, artist_handle: str, body: str) -> Comment:
    drawing = await _find_drawing(context, artist_handle=artist_handle)
    comment = Comment(
        drawing_id=drawing.id,
        user_id=context.members_by_handle["crosshatch"].id,
        body=body,
        created_at=context.current_time - _CONTENT_AGE,
    )
    context.session.add(comment)
    await context.session.flush()
    await recount_comments(context.session, drawing_ids=[drawing.id])
    return comment


async def _add_report(
    context: SeedContext,
    target: tuple[ReportTargetType, UUID],
    reporter_handle: str,
    reason: str,
    *,
    age_hours: int,
) -> UUID:
    target_type, target_id = target
    return await create_report(
        context.session,
        reporter_id=context.members_by_handle[reporter_handle].id,
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        current_time=context.current_time - timedelta(hours=age_hours),
    )
