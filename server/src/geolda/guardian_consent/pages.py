"""The guardian's web page. A GET changes nothing, because mail scanners open emailed links."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from geolda.account_closure.pages import AccountPageRenderer, PageRenderer
from geolda.dependencies import AppSettings, RequestSession
from geolda.guardian_consent import service
from geolda.models.user import User

router = APIRouter(prefix="/guardian-consent", include_in_schema=False)


def render_consent_page(
    renderer: AccountPageRenderer, user: User | None, token: str
) -> HTMLResponse:
    if user is None:
        return renderer.render_page("guardian_consent/invalid_link.html", HTTPStatus.NOT_FOUND)
    page_name = "granted" if user.guardian_consent else "withdrawn"
    return renderer.render_page(
        f"guardian_consent/{page_name}.html", display_name=user.display_name, token=token
    )


@router.get("")
async def get_consent_page(
    session: RequestSession, settings: AppSettings, renderer: PageRenderer, token: str = ""
) -> HTMLResponse:
    user = await service.find_minor(session, settings, token)
    return render_consent_page(renderer, user, token)


@router.post("/withdraw")
async def withdraw_consent(
    session: RequestSession,
    settings: AppSettings,
    renderer: PageRenderer,
    token: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = await service.set_consent_by_guardian(session, settings, token, has_consent=False)
    return render_consent_page(renderer, user, token)


@router.post("/restore")
async def restore_consent(
    session: RequestSession,
    settings: AppSettings,
    renderer: PageRenderer,
    token: Annotated[str, Form()] = "",
) -> HTMLResponse:
    user = await service.set_consent_by_guardian(session, settings, token, has_consent=True)
    return render_consent_page(renderer, user, token)
