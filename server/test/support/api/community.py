"""Requests for likes, comments, blocks and notices."""

from test.support.api.responses import get_json, list_items


async def send_like(member, drawing):
    return await member.client.post(f"/drawings/{drawing['id']}/like")


async def like_drawing(member, drawing):
    return (await send_like(member, drawing)).raise_for_status().json()


async def unlike_drawing(member, drawing):
    response = await member.client.delete(f"/drawings/{drawing['id']}/like")
    return response.raise_for_status().json()


async def send_comment(member, drawing, body="nice lines", **fields):
    return await member.client.post(
        f"/drawings/{drawing['id']}/comments", json={"body": body} | fields
    )


async def create_comment(member, drawing, body="nice lines", **fields):
    return (await send_comment(member, drawing, body, **fields)).raise_for_status().json()


async def delete_comment(member, comment):
    return await member.client.delete(f"/comments/{comment['id']}")


async def list_comments(client, drawing):
    return await list_items(client, f"/drawings/{drawing['id']}/comments")


async def list_comment_bodies(client, drawing):
    return [comment["body"] for comment in await list_comments(client, drawing)]


async def block_member(blocker, blocked):
    (await blocker.client.put(f"/users/{blocked.handle}/block")).raise_for_status()


async def unblock_member(blocker, blocked):
    (await blocker.client.delete(f"/users/{blocked.handle}/block")).raise_for_status()


async def list_notices(member):
    return await list_items(member.client, "/me/notices")


async def list_notice_types(member):
    return [notice["type"] for notice in await list_notices(member)]


async def get_notice_summary(member):
    return await get_json(member.client, "/me/notices/summary")
