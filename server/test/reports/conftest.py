import pytest

from test.drawings.helpers import post_drawing


@pytest.fixture
async def artist(create_member):
    return await create_member(handle="artist")


@pytest.fixture
async def commenter(create_member):
    return await create_member(handle="commenter")


@pytest.fixture
async def drawing(artist):
    return await post_drawing(artist, title="After the rain")


@pytest.fixture
async def comment(commenter, drawing):
    path = f"/drawings/{drawing['id']}/comments"
    response = await commenter.client.post(path, json={"body": "Buy followers"})
    return response.raise_for_status().json()
