from test.support.api.community import create_comment, list_comment_bodies
from test.support.api.responses import list_pages


async def test_pages_are_oldest_first_even_within_one_instant(client, member, drawing):
    expected_bodies = [str(index) for index in range(23)]
    for body in expected_bodies:
        await create_comment(member, drawing, body)
    pages = await list_pages(client, f"/drawings/{drawing['id']}/comments")

    bodies_by_page = [[comment["body"] for comment in page] for page in pages]
    assert bodies_by_page == [expected_bodies[:20], expected_bodies[20:]]


async def test_comments_of_a_removed_drawing_are_not_found(member, removed_drawing):
    response = await member.client.get(f"/drawings/{removed_drawing['id']}/comments")

    assert response.status_code == 404


async def test_artist_can_list_the_comments_of_their_removed_drawing(artist, removed_drawing):
    assert await list_comment_bodies(artist.client, removed_drawing) == []


async def test_list_takes_one_statement_for_any_length(
    client, create_member, drawing, record_statements
):
    for _ in range(20):
        await create_comment(await create_member(), drawing)

    with record_statements() as statements:
        bodies = await list_comment_bodies(client, drawing)

    assert (len(bodies), len(statements)) == (20, 1)
