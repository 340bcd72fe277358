import re

from test.support.api.auth import EMAIL, build_auth_headers, request_code, sign_in
from test.support.server_process import run_server_process


async def test_log_lines_carry_the_request_id(environment, inbox, tmp_path):
    inbox.reply = "451 Try again later"
    async with run_server_process(environment, working_directory=tmp_path) as server:
        request_id = (await request_code(server.client)).headers["X-Request-ID"]

    log = server.log_path.read_text()
    assert f"ERROR [{request_id}] SMTP delivery failed" in log
    assert f"INFO [{request_id}] POST '/auth/request-code' 503" in log


async def test_log_holds_no_token_code_or_address(environment, inbox, tmp_path):
    environment["LOG_LEVEL"] = "DEBUG"
    async with run_server_process(environment, working_directory=tmp_path) as server:
        tokens = await sign_in(server.client, inbox)
        await server.client.get("/me", params=tokens, headers=build_auth_headers(tokens))
        await server.client.get(f"/users/{EMAIL}/{tokens['accessToken']}")
        inbox.reply = f"550 No mailbox named <{EMAIL}>"
        await request_code(server.client)

    log = server.log_path.read_text()
    assert "No mailbox named <[redacted]>" in log
    assert not re.search(rf"{EMAIL}|eyJ|\b{inbox.get_last_code()}\b", log)
