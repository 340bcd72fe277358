from http import HTTPStatus

from fastapi import APIRouter

from sketchtally.auth.accounts import get_or_create_user
from sketchtally.auth.client_ip import ClientIp
from sketchtally.auth.code_mail import CodePurpose
from sketchtally.auth.codes import redeem_code, send_code
from sketchtally.auth.schemas import (
    CodeRequest,
    CodeVerification,
    RefreshTokenRequest,
    SignInResponse,
    TokenPair,
)
from sketchtally.auth.sessions import end_auth_session, refresh_auth_session, start_auth_session
from sketchtally.core.dependencies import (
    CurrentTime,
    DatabaseSession,
    MailerDependency,
    SettingsDependency,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(
    body: CodeRequest,
    client_ip: ClientIp,
    session: DatabaseSession,
    mailer: MailerDependency,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> None:
    """Mail a six-digit code. Known and unknown addresses get the same response."""
    await send_code(
        session,
        mailer,
        email=body.email,
        purpose=CodePurpose.SIGN_IN,
        client_ip=client_ip,
        settings=settings,
        current_time=current_time,
    )


@router.post("/verify")
async def verify_sign_in_code(
    body: CodeVerification,
    client_ip: ClientIp,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> SignInResponse:
    """Exchange a code for tokens, creating the account on its first sign-in."""
    await redeem_code(
        session,
        email=body.email,
        code=body.code,
        purpose=CodePurpose.SIGN_IN,
        client_ip=client_ip,
        settings=settings,
        current_time=current_time,
    )
    user = await get_or_create_user(session, email=body.email, current_time=current_time)
    tokens = await start_auth_session(
        session, user_id=user.id, secret_key=settings.secret_key, current_time=current_time
    )
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        needs_handle=user.handle is None,
    )


@router.post("/refresh")
async def refresh_tokens(
    body: RefreshTokenRequest,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> TokenPair:
    """Rotate the tokens. A refresh token works until its successor is used."""
    return await refresh_auth_session(
        session,
        refresh_token=body.refresh_token,
        secret_key=settings.secret_key,
        current_time=current_time,
    )


@router.post("/signout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(
    body: RefreshTokenRequest,
    session: DatabaseSession,
    settings: SettingsDependency,
    current_time: CurrentTime,
) -> None:
    """End the session, which invalidates its access and refresh tokens. Idempotent."""
    await end_auth_session(
        session,
        refresh_token=body.refresh_token,
        secret_key=settings.secret_key,
        current_time=current_time,
    )
