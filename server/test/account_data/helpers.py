# Occurs in every text that the member of the `established_member` fixture wrote.
PERSONAL_TEXT = "zebrawood"


async def like_and_comment(member, drawing_id, body="nice lines"):
    await member.client.post(f"/drawings/{drawing_id}/like")
    await member.client.post(f"/drawings/{drawing_id}/comments", json={"body": body})
