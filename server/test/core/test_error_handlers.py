import httpx
import pytest

from test.support.api.responses import get_error
from test.support.clients import BASE_URL

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "expected_status", "expected_code"),
    [("GET", "/absent", 404, "not_found"), ("PUT", "/health", 405, "method_not_allowed")],
)
async def test_routing_errors_have_the_api_error_shape(
    client, method, path, expected_status, expected_code
):
    response = await client.request(method, path)

    assert get_error(response) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "message"}


async def test_validation_message_names_the_parameter_and_value(member):
    response = await member.client.patch("/me", json={"timeZone": "Mars/Olympus"})

    assert response.json()["code"] == "validation_failed"
    assert "body.timeZone" in response.json()["message"]
    assert "'Mars/Olympus'" in response.json()["message"]


async def test_validation_message_quotes_no_code(client):
    response = await client.post("/auth/verify", json={"email": "a@example.com", "code": 123456})

    assert "body.code" in response.text
    assert "123456" not in response.text


@pytest.mark.parametrize(
    "body", [b"{", b"[]", b'{"bio": "\xff"}', rb'{"bio": "\ud800"}', rb'{"timeZone": "\ud800"}']
)
async def test_malformed_json_is_a_validation_error(member, body):
    response = await member.client.patch("/me", content=body, headers=JSON_HEADERS)

    assert get_error(response) == (422, "validation_failed")


async def test_malformed_multipart_body_is_a_validation_error(member):
    headers = {"Content-Type": "multipart/form-data"}

    response = await member.client.post("/drawings", content=b"no boundary", headers=headers)

    assert get_error(response) == (422, "validation_failed")


async def test_unexpected_error_reveals_no_detail(app):
    @app.get("/test/error")
    async def raise_error():
        raise RuntimeError("internal detail")

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    response = await httpx.AsyncClient(transport=transport).get(f"{BASE_URL}/test/error")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}
