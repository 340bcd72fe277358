from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field

from sketchtally.core.text import UserText, normalize_identifier
from sketchtally.models.user import EMAIL_MAX_LENGTH


def normalize_email(email: str) -> str:
    """Return the lower-case form that identifies an account."""
    try:
        address = validate_email(normalize_identifier(email), check_deliverability=False)
    except EmailNotValidError as error:
        # The library's message can quote part of the address.
        raise ValueError("email must be name@domain, with a public domain") from error
    # Every SMTP server accepts the ASCII form. A non-ASCII local part has none.
    return address.ascii_email or address.normalized


EmailAddress = Annotated[
    str,
    UserText(max_length=EMAIL_MAX_LENGTH),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
