import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from sketchtally.core.mailer import SmtpMailer
from test.support.api.auth import EMAIL, request_code, verify_code
from test.support.api.responses import get_error
from test.support.smtp_server import run_smtp_server


@pytest.fixture
def mailer(settings, clock):
    settings.smtp_host = "127.0.0.1"
    return SmtpMailer(settings, clock)


@pytest.fixture
async def inbox(settings):
    async with run_smtp_server() as inbox:
        settings.smtp_port = inbox.port
        settings.smtp_security = "none"
        yield inbox


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose certificate authority this process trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


def assert_mail_unavailable(response):
    assert get_error(response) == (503, "mail_unavailable")


async def test_mailed_code_signs_in(client, inbox):
    await request_code(client)

    assert (await verify_code(client, inbox.get_last_code())).status_code == 200


async def test_message_has_the_code_as_text_and_html(client, inbox):
    await request_code(client)

    [message] = inbox.messages
    assert (message["From"], message["To"]) == ("Sketchtally <sign-in@example.com>", EMAIL)
    assert inbox.get_last_code() in message.get_body(["plain"]).get_content()
    assert inbox.get_last_code() in message.get_body(["html"]).get_content()


async def test_international_domain_needs_no_smtputf8_support(client, inbox):
    await request_code(client, "ink@Bücher.example.com")

    assert inbox.messages[0]["To"] == "ink@xn--bcher-kva.example.com"


# aiosmtpd assigns its own deprecated attribute during AUTH.
@pytest.mark.filterwarnings("ignore:Session.login_data")
async def test_login_follows_starttls(client, settings, tls_context):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"user", b"password"))

    settings.smtp_username, settings.smtp_password = "user", SecretStr("password")
    async with run_smtp_server(
        tls_context=tls_context, auth_required=True, authenticator=check_credentials
    ) as inbox:
        settings.smtp_port = inbox.port
        await request_code(client)

    assert len(inbox.messages) == 1


async def test_implicit_tls_is_supported(client, settings, tls_context):
    async with run_smtp_server(implicit_tls_context=tls_context) as inbox:
        settings.smtp_port, settings.smtp_security = inbox.port, "tls"
        await request_code(client)

    assert len(inbox.messages) == 1


async def test_starttls_never_falls_back_to_plain_text(client, inbox, settings):
    settings.smtp_security = "starttls"

    assert_mail_unavailable(await request_code(client))
    assert inbox.messages == []


async def test_stopped_smtp_server_is_reported(client, settings):
    async with run_smtp_server() as inbox:
        settings.smtp_port = inbox.port

    assert_mail_unavailable(await request_code(client))


async def test_unresponsive_smtp_server_times_out(client, inbox, settings):
    inbox.is_responsive = False
    settings.smtp_timeout_seconds = 0.2

    assert_mail_unavailable(await request_code(client))


async def test_failed_delivery_keeps_the_previous_code_valid(client, inbox):
    await request_code(client)
    inbox.reply = "451 Try again later"
    assert_mail_unavailable(await request_code(client))

    assert (await verify_code(client, inbox.get_last_code())).status_code == 200


async def test_retries_during_an_outage_do_not_lock_the_address_out(client, inbox):
    inbox.reply = "451 Try again later"
    for _ in range(12):
        await request_code(client)
    inbox.reply = "250 OK"

    assert (await request_code(client)).status_code == 204
