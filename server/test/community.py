"""Requests that the tests of likes, comments, blocks, notices and live updates share."""


async def like_drawing(member, drawing):
    return (await member.client.post(f"/drawings/{drawing.id}/like")).raise_for_status().json()


async def unlike_drawing(member, drawing):
    return (await member.client.delete(f"/drawings/{drawing.id}/like")).raise_for_status().json()


async def send_comment(member, drawing, body="nice lines"):
    return await member.client.post(f"/drawings/{drawing.id}/comments", json={"body": body})


async def create_comment(member, drawing, body="nice lines"):
    return (await send_comment(member, drawing, body)).raise_for_status().json()


async def list_comment_bodies(client, drawing):
    response = await client.get(f"/drawings/{drawing.id}/comments")
    return [comment["body"] for comment in response.raise_for_status().json()["items"]]


async def block_member(blocker, blocked):
    (await blocker.client.put(f"/users/{blocked.handle}/block")).raise_for_status()


async def unblock_member(blocker, blocked):
    (await blocker.client.delete(f"/users/{blocked.handle}/block")).raise_for_status()


async def get_drawing(client, drawing):
    return (await client.get(f"/drawings/{drawing.id}")).raise_for_status().json()


async def list_notices(member):
    return (await member.client.get("/me/notices")).raise_for_status().json()["items"]


async def get_notice_summary(member):
    return (await member.client.get("/me/notices/summary")).raise_for_status().json()
