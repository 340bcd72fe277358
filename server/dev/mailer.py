"""A mailer that records sign-in codes instead of sending them."""

import re

from sketchtally.core.mailer import Mail


class FakeMailer:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}
        self.last_recipient: str | None = None

    async def send_mail(self, mail: Mail) -> None:
        [code] = re.findall(r"\d{6}", mail.subject)
        self.codes_by_email[mail.recipient] = code
        self.last_recipient = mail.recipient
        print(f"Sign-in code for {mail.recipient}: {code}", flush=True)
