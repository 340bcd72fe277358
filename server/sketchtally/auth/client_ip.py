from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request


async def get_client_ip(request: Request) -> str:
    """Return the client's IPv4 address or IPv6 /64, which is what one subscriber controls.

    Uvicorn has already applied X-Forwarded-For when the peer is a trusted proxy.
    """
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClientIp = Annotated[str, Depends(get_client_ip)]
