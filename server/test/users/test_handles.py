import pytest


@pytest.mark.parametrize(
    "typed_handle", ["ARTIST", "@artist", " @Artist ", "\N{ZERO WIDTH SPACE}artist"], ids=ascii
)
@pytest.mark.parametrize(
    ("method", "path_template"),
    [
        ("GET", "/users/{}"),
        ("GET", "/users/{}/drawings"),
        ("GET", "/u/{}"),
        ("PUT", "/users/{}/block"),
    ],
)
async def test_handle_is_found_however_it_is_typed(
    member, artist, method, path_template, typed_handle
):
    expected_response = await member.client.request(method, path_template.format(artist.handle))

    response = await member.client.request(method, path_template.format(typed_handle))

    assert response.raise_for_status().content == expected_response.content
