from datetime import timedelta

from test.support.api.challenges import create_challenge, post_to_challenges
from test.support.api.drawings import list_titles
from test.support.api.responses import list_pages


async def test_grid_holds_only_the_challenges_drawings(member):
    challenge, other_challenge = await create_challenge(member), await create_challenge(member)
    await post_to_challenges(member, challenge, other_challenge, title="Both")
    await post_to_challenges(member, other_challenge, title="Other")

    titles = await list_titles(member.client, f"/challenges/{challenge['id']}/drawings")

    assert titles == ["Both"]


async def test_grid_is_paged_newest_first(member, clock):
    challenge = await create_challenge(member)
    titles = [f"Head {index}" for index in range(21)]
    for title in titles:
        clock.advance_time(timedelta(seconds=1))
        await post_to_challenges(member, challenge, title=title)

    first_page, second_page = await list_pages(
        member.client, f"/challenges/{challenge['id']}/drawings"
    )

    assert [drawing["title"] for drawing in first_page + second_page] == titles[::-1]
