import pytest

from test.support.api.auth import request_code
from test.support.server_process import run_server_process


@pytest.mark.parametrize(("trusted_proxies", "expected_status"), [("", 429), ("127.0.0.1", 204)])
async def test_forwarded_address_counts_only_from_a_trusted_proxy(
    environment, tmp_path, trusted_proxies, expected_status
):
    environment |= {"TRUSTED_PROXIES": trusted_proxies, "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1"}
    async with run_server_process(environment, working_directory=tmp_path) as server:
        for forwarded_address in ("192.0.2.1", "192.0.2.2"):
            server.client.headers["X-Forwarded-For"] = forwarded_address
            response = await request_code(server.client)

    assert response.status_code == expected_status
