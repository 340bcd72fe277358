from uuid import uuid4

from test.challenges.helpers import create_challenge
from test.drawings.helpers import post_drawing


async def create_path_parameters(*, owner, admin):
    """Create resources of `owner`, and return a value for every path parameter of the API."""

    async def create_resource(member, path, **body):
        return (await member.client.post(path, json=body)).raise_for_status().json()["id"]

    drawing = await post_drawing(owner)
    return {
        "action_id": uuid4(),
        "challenge_id": (await create_challenge(owner))["id"],
        "comment_id": await create_resource(
            owner, f"/drawings/{drawing['id']}/comments", body="Ink"
        ),
        "drawing_id": drawing["id"],
        "handle": owner.handle,
        "imageKey": drawing["imageKey"],
        "month": "2027-01",
        "notice_id": uuid4(),
        "report_id": await create_resource(
            owner, "/reports", targetType="member", targetId=str(admin.id), reason="Spam"
        ),
        "theme_id": await create_resource(
            admin, "/admin/themes", month="2027-01", title="Ink", prompt="Pens"
        ),
        "user_id": owner.id,
    }
