"""The message that carries a code."""

from datetime import timedelta
from enum import StrEnum

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from sketchtally.core.mailer import Mail


class CodePurpose(StrEnum):
    """What a code permits. The values appear in the mail."""

    SIGN_IN = "sign-in"
    ACCOUNT_DELETION = "account deletion"


_INSTRUCTIONS = {
    CodePurpose.SIGN_IN: "Enter this code in the app to open your sketchbook.",
    CodePurpose.ACCOUNT_DELETION: "Enter this code to delete your account and drawings for good.",
}

_templates = Environment(
    loader=PackageLoader("sketchtally", "templates/mail"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
)


def build_code_mail(
    recipient: str, *, code: str, purpose: CodePurpose, lifetime: timedelta
) -> Mail:
    variables = {
        "code": code,
        "purpose": purpose,
        "instruction": _INSTRUCTIONS[purpose],
        "lifetime_minutes": lifetime // timedelta(minutes=1),
    }
    return Mail(
        recipient=recipient,
        subject=f"{code} is your Sketchtally {purpose} code",
        text=_templates.get_template("code.txt").render(variables),
        html=_templates.get_template("code.html").render(variables),
    )
