import pytest


@pytest.mark.parametrize("path", ["/me", "/feed", "/users/nobody"])
async def test_json_response_forbids_caching(member, path):
    assert (await member.client.get(path)).headers["Cache-Control"] == "no-store"


async def test_static_file_stays_cacheable(client):
    response = await client.get("/static/base.css")

    assert "no-store" not in response.raise_for_status().headers.get("Cache-Control", "")
