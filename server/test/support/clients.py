import httpx

BASE_URL = "http://testserver"


def create_client(app, *, auth=None, client_ip="127.0.0.1"):
    """Create a client that calls `app` in process. It opens no socket, so it needs no closing."""
    transport = httpx.ASGITransport(app, client=(client_ip, 50000))
    return httpx.AsyncClient(transport=transport, base_url=BASE_URL, auth=auth)
