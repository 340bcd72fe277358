from uuid import uuid4

from test.support.api.challenges import create_challenge
from test.support.api.community import create_comment
from test.support.api.drawings import post_drawing
from test.support.api.moderation import create_report
from test.support.api.themes import send_theme


async def create_path_parameters(*, owner, admin):
    """Create resources of `owner`, and return a value for every path parameter of the API."""
    drawing = await post_drawing(owner)
    return {
        "action_id": uuid4(),
        "challenge_id": (await create_challenge(owner))["id"],
        "comment_id": (await create_comment(owner, drawing))["id"],
        "drawing_id": drawing["id"],
        "handle": owner.handle,
        "imageKey": drawing["imageKey"],
        "month": "2027-01",
        "notice_id": uuid4(),
        "report_id": await create_report(owner, "member", admin.id),
        "theme_id": (await send_theme(admin)).json()["id"],
        "user_id": owner.id,
    }
