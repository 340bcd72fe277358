"""Requests for challenges."""

from test.support.api.drawings import send_drawing
from test.support.api.responses import get_json

CHALLENGE_FIELDS = {"name": "100 heads", "type": "count", "target": 100}


async def create_challenge(member, **fields):
    response = await member.client.post("/challenges", json=CHALLENGE_FIELDS | fields)
    return response.raise_for_status().json()


async def get_challenge(member, challenge):
    return await get_json(member.client, f"/challenges/{challenge['id']}")


async def update_challenge(member, challenge, **fields):
    return await member.client.patch(f"/challenges/{challenge['id']}", json=fields)


async def get_progress(member, challenge):
    return (await get_challenge(member, challenge))["progress"]


async def post_to_challenges(member, *challenges, **fields):
    """Send a drawing that counts only for `challenges`, and return the response."""
    challenge_ids = [challenge["id"] for challenge in challenges]
    return await send_drawing(member, challengeIds=challenge_ids, **{"themeTicked": False} | fields)
