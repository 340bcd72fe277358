"""A mailer that records sign-in codes instead of sending them."""

import re

from sketchtally.core.mailer import Mail


class FakeMailer:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}
        self.last_recipient: str | None = None

    def get_last_code(self) -> str | None:
        return self.last_recipient and self.codes_by_email[self.last_recipient]

    async def send_mail(self, mail: Mail) -> None:
        [code] = re.findall(r"\d{6}", mail.subject)
        self.codes_by_email[mail.recipient] = code
        self.last_recipient = mail.recipient
        print(f"Sign-in code for {mail.recipient}: {code}", flush=True)
