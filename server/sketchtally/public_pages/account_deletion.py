"""Account deletion without the app, confirmed by an email code. Google Play requires it."""

import math
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError
from sqlalchemy import select

from sketchtally.account_data.deletion import delete_account
from sketchtally.auth.client_ip import ClientIp
from sketchtally.auth.code_mail import CodePurpose
from sketchtally.auth.codes import redeem_code, send_code
from sketchtally.auth.schemas import CodeRequest, CodeVerification
from sketchtally.core.dependencies import (
    CurrentTime,
    DatabaseSession,
    MailerDependency,
    SettingsDependency,
)
from sketchtally.core.errors import ApiError, RateLimitError, ServiceUnavailableError
from sketchtally.media.dependencies import ImageStoreDependency
from sketchtally.models.user import User
from sketchtally.public_pages.rendering import render_page

router = APIRouter(prefix="/delete-account")

# The routes validate these themselves, so that a refusal shows the form again.
_FormField = Annotated[str, Form()]


@router.get("")
async def render_deletion_page(request: Request) -> HTMLResponse:
    return render_page(request, "deletion/email_form.html", email="", error_message=None)


@router.post("")
async def request_deletion_code(
    request: Request,
    client_ip: ClientIp,
    session: DatabaseSession,
    mailer: MailerDependency,
    settings: SettingsDependency,
    current_time: CurrentTime,
    email: _FormField = "",
) -> HTMLResponse:
    """Mail a deletion code. Known and unknown addresses get the same page."""
    try:
        form = CodeRequest(email=email)
        await send_code(
            session,
            mailer,
            email=form.email,
            purpose=CodePurpose.ACCOUNT_DELETION,
            client_ip=client_ip,
            settings=settings,
            current_time=current_time,
        )
    except (ValidationError, ApiError) as error:
        await session.rollback()
        status, message = _describe_refusal(error, "Enter an address like you@example.com")
        return render_page(
            request, "deletion/email_form.html", status=status, email=email, error_message=message
        )
    return render_page(
        request, "deletion/code_form.html", email=form.email, code="", error_message=None
    )


@router.post("/confirm")
async def confirm_deletion(
    request: Request,
    client_ip: ClientIp,
    session: DatabaseSession,
    image_store: ImageStoreDependency,
    settings: SettingsDependency,
    current_time: CurrentTime,
    email: _FormField = "",
    code: _FormField = "",
) -> HTMLResponse:
    try:
        form = CodeVerification(email=email, code=code)
        await redeem_code(
            session,
            email=form.email,
            code=form.code,
            purpose=CodePurpose.ACCOUNT_DELETION,
            client_ip=client_ip,
            settings=settings,
            current_time=current_time,
        )
    except (ValidationError, ApiError) as error:
        await session.rollback()
        status, message = _describe_refusal(error, "Code not valid")
        return render_page(
            request,
            "deletion/code_form.html",
            status=status,
            email=email,
            code=code,
            error_message=message,
        )
    user_id = await session.scalar(select(User.id).where(User.email == form.email))
    if user_id is not None:
        await delete_account(session, image_store, user_id=user_id, current_time=current_time)
    return render_page(request, "deletion/result.html", was_deleted=user_id is not None)


def _describe_refusal(error: ValidationError | ApiError, input_message: str) -> tuple[int, str]:
    """Return the response status and the text to show at the field."""
    if isinstance(error, RateLimitError):
        minute_count = math.ceil(int(error.headers["Retry-After"]) / 60)
        wait = (
            f"{minute_count} min" if minute_count <= 60 else f"{math.ceil(minute_count / 60)} hours"
        )
        return error.status, f"Too many tries. Please wait {wait} and try again."
    if isinstance(error, ServiceUnavailableError):
        return error.status, "We couldn’t send the email. Try again in a moment."
    return HTTPStatus.UNPROCESSABLE_ENTITY, input_message
