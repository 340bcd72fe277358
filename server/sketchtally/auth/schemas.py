from typing import Annotated

from pydantic import AfterValidator

from sketchtally.auth.email_addresses import EmailAddress
from sketchtally.core.schemas import Schema
from sketchtally.core.text import UserText, normalize_identifier


def normalize_code(code: str) -> str:
    """Remove the spaces of a pasted code."""
    return "".join(normalize_identifier(code).split())


EnteredCode = Annotated[str, UserText(min_length=1, max_length=32), AfterValidator(normalize_code)]


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: EnteredCode


class RefreshTokenRequest(Schema):
    refresh_token: Annotated[str, UserText(max_length=1024)]


class TokenPair(Schema):
    access_token: str
    refresh_token: str


class SignInResponse(TokenPair):
    needs_handle: bool
