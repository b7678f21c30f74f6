"""Deletion without the app. A GET changes nothing, because mail scanners open emailed links."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import TypeAdapter, ValidationError

from geolda.account_closure.pages import AccountPageRenderer, PageRenderer
from geolda.account_deletion import service
from geolda.dependencies import AppDatabase, AppSettings, ClientIpAddress, RequestSession
from geolda.errors import ApiError, InvalidFieldsError
from geolda.models.user import User, UserStatus
from geolda.rate_limits import EMAIL_BY_RECIPIENT, RECOVERY_BY_IP_ADDRESS, enforce_rate_limit
from geolda.schemas import Email

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)

router = APIRouter(prefix="/account-deletion", include_in_schema=False)


def parse_email(text: str) -> str:
    """Validate here instead of in the route's signature, whose errors are rendered as JSON."""
    try:
        return EMAIL_ADAPTER.validate_python(text)
    except ValidationError as error:
        raise InvalidFieldsError({"email": "is not an email address"}) from error


def render_refused_form(renderer: AccountPageRenderer, email: str, error: ApiError) -> HTMLResponse:
    response = renderer.render_page(
        "account_deletion/request.html", error.status_code, email=email, error_code=error.body.code
    )
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_seconds)
    return response


def render_link_page(renderer: AccountPageRenderer, user: User | None, token: str) -> HTMLResponse:
    if user is None:
        return renderer.render_page("account_deletion/invalid_link.html", HTTPStatus.NOT_FOUND)
    if user.status is UserStatus.DELETION_REQUESTED:
        return renderer.render_page("account_deletion/requested.html")
    return renderer.render_page(
        "account_deletion/confirm.html", display_name=user.display_name, token=token
    )


@router.get("")
async def get_deletion_form(renderer: PageRenderer) -> HTMLResponse:
    return renderer.render_page("account_deletion/request.html", email="", error_code=None)


@router.post("")
async def send_deletion_link(
    session: RequestSession,
    database: AppDatabase,
    settings: AppSettings,
    ip_address: ClientIpAddress,
    renderer: PageRenderer,
    email: Annotated[str, Form()] = "",
) -> HTMLResponse:
    try:
        recipient = parse_email(email)
        await enforce_rate_limit(database, RECOVERY_BY_IP_ADDRESS, ip_address)
        # Counted for unregistered addresses too, so that a 429 reveals nothing.
        await enforce_rate_limit(database, EMAIL_BY_RECIPIENT, recipient)
    except ApiError as error:
        return render_refused_form(renderer, email, error)
    await service.send_deletion_link(session, settings, recipient)
    return renderer.render_page("account_deletion/link_sent.html", email=recipient)


@router.get("/confirm")
async def get_deletion_confirmation_page(
    session: RequestSession, settings: AppSettings, renderer: PageRenderer, token: str = ""
) -> HTMLResponse:
    user = await service.find_link_owner(session, settings, token)
    return render_link_page(renderer, user, token)


@router.post("/confirm")
async def confirm_deletion(
    session: RequestSession,
    settings: AppSettings,
    renderer: PageRenderer,
    token: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = await service.confirm_deletion(session, settings, token)
    return render_link_page(renderer, user, token)
