from datetime import date
from uuid import uuid4

import pytest

from sketchtally.models.block import Block
from sketchtally.models.moderation_action import ModerationAction, ModerationActionType
from sketchtally.models.prize_draw import PrizeDraw, PrizeDrawWinner
from sketchtally.models.report import Report, ReportTargetType
from sketchtally.models.user import Role
from test.account_data.helpers import PERSONAL_TEXT, like_and_comment
from test.support.api.challenges import create_challenge
from test.support.api.drawings import SMALL_JPEG, post_drawing
from test.support.api.members import upload_avatar


@pytest.fixture
async def other_drawing(other_member):
    return await post_drawing(other_member)


@pytest.fixture
async def referenced_member(create_member, other_member, other_drawing, admin, insert_rows, clock):
    """A member whom every foreign key to `users` references at least once."""
    member = await create_member(
        handle=PERSONAL_TEXT,
        email=f"{PERSONAL_TEXT}@example.com",
        bio=PERSONAL_TEXT,
        time_zone="Europe/Lisbon",
        reminder_time="19:30",
        role=Role.ADMIN,
    )
    (await upload_avatar(member, SMALL_JPEG)).raise_for_status()
    challenge = await create_challenge(member, name=PERSONAL_TEXT)
    drawing = await post_drawing(
        member, title=PERSONAL_TEXT, caption=PERSONAL_TEXT, challengeIds=[challenge["id"]]
    )
    await like_and_comment(member, other_drawing, PERSONAL_TEXT)
    await like_and_comment(other_member, drawing)

    current_time = clock.get_current_time()
    for actor, subject in ((member, admin), (admin, member)):
        columns = {
            "target_type": ReportTargetType.MEMBER,
            "target_id": subject.id,
            "target_user_id": subject.id,
            "created_at": current_time,
        }
        await insert_rows(
            Block(blocker_id=actor.id, blocked_id=subject.id, created_at=current_time),
            Report(reporter_id=actor.id, reason=PERSONAL_TEXT, **columns),
            ModerationAction(
                type=ModerationActionType.SUSPEND,
                admin_id=actor.id,
                undone_by_id=actor.id,
                undone_at=current_time,
                **columns,
            ),
        )
    prize_draw = PrizeDraw(
        id=uuid4(), month=date(2026, 11, 1), eligible_count=1, run_at=current_time, run_by=member.id
    )
    await insert_rows(prize_draw, PrizeDrawWinner(prize_draw_id=prize_draw.id, user_id=member.id))
    return member
