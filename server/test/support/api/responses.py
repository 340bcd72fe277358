"""Reads the API's errors, objects and paged lists."""


def get_error(response):
    """Return the status and the error code, which is None for a success."""
    return response.status_code, response.json().get("code")


async def get_json(client, url, **parameters):
    # An empty `params` would replace the query string of `url`.
    response = await client.get(url, params=parameters or None)
    assert response.status_code == 200, response.text
    return response.json()


async def list_items(client, url, **parameters):
    return (await get_json(client, url, **parameters))["items"]


async def list_pages(client, path, **parameters):
    """Return the items of every page, following `nextCursor`."""
    page = await get_json(client, path, **parameters)
    if page["nextCursor"] is None:
        return [page["items"]]
    next_parameters = parameters | {"cursor": page["nextCursor"]}
    return [page["items"], *await list_pages(client, path, **next_parameters)]
