"""A real SMTP server on loopback."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP


class Inbox:
    """Records accepted messages. Set `reply` or clear `is_responsive` to simulate a failure."""

    def __init__(self):
        self.port = None
        self.messages = []
        self.reply = "250 OK"
        self.is_responsive = True

    def get_last_code(self):
        return self.messages[-1]["Subject"].split()[0]

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_responsive:
            await asyncio.Event().wait()
        if self.reply.startswith("250"):
            self.messages.append(
                email.message_from_bytes(envelope.content, policy=email.policy.default)
            )
        return self.reply


@asynccontextmanager
async def run_smtp_server(*, implicit_tls_context=None, **smtp_options):
    inbox = Inbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", **smtp_options),
        "127.0.0.1",
        0,
        ssl=implicit_tls_context,
    )
    inbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield inbox
