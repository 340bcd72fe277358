from test.support.api.community import send_comment, send_like

# Occurs in every text that the member of the `referenced_member` fixture wrote.
PERSONAL_TEXT = "zebrawood"


async def like_and_comment(member, drawing, body="nice lines"):
    await send_like(member, drawing)
    await send_comment(member, drawing, body)
