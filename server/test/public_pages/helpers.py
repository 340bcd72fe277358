import html
import re


def find_matches(response, pattern):
    """Return the unescaped text of `pattern`'s group for each match in the page."""
    return [html.unescape(value) for value in re.findall(pattern, response.text)]


def get_open_graph_value(response, name):
    [value] = find_matches(response, f'property="og:{name}" content="([^"]*)"')
    return value


async def fetch_linked_pages(client, url):
    """Return the response for `url` and for every page after it."""
    response = await client.get(url)
    next_links = find_matches(response, 'rel="next" href="([^"]*)"')
    if not next_links:
        return [response]
    return [response, *await fetch_linked_pages(client, response.url.join(next_links[0]))]
