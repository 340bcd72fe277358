"""Outgoing mail."""

import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, make_msgid
from typing import Protocol

import aiosmtplib

from sketchtally.core.clock import Clock
from sketchtally.core.errors import ErrorCode, ServiceUnavailableError
from sketchtally.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Deliver `mail`, or raise `ServiceUnavailableError`."""


class SmtpMailer:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self._settings = settings
        self._clock = clock

    async def send_mail(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            # aiosmtplib's own timeout applies to each command, not to the whole exchange.
            async with asyncio.timeout(settings.smtp_timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(mail),
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("SMTP delivery failed")
            raise ServiceUnavailableError(
                ErrorCode.MAIL_UNAVAILABLE, "SMTP server did not accept the message"
            ) from error

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = formataddr(("Sketchtally", self._settings.mail_sender))
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = self._clock.get_current_time()
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message.set_content(mail.text)
        message.add_alternative(mail.html, subtype="html")
        return message
