"""The guardian's web page. A GET changes nothing, because mail scanners open emailed links."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse

from geolda.account_closure.pages import AccountPageRenderer, PageRenderer
from geolda.dependencies import AppSettings, RequestSession
from geolda.guardian_consent import service
from geolda.guardian_consent.links import GuardianLink, find_guardian_link

router = APIRouter(prefix="/guardian-consent", include_in_schema=False)


def render_consent_page(
    renderer: AccountPageRenderer, link: GuardianLink | None, token: str
) -> HTMLResponse:
    if link is None:
        return renderer.render_page("guardian_consent/invalid_link.html", HTTPStatus.NOT_FOUND)
    page_name = "withdrawn" if link.guardian.has_withdrawn else "granted"
    return renderer.render_page(
        f"guardian_consent/{page_name}.html",
        display_name=link.minor.display_name,
        has_consent=link.minor.guardian_consent,
        token=token,
    )


@router.get("")
async def get_consent_page(
    session: RequestSession, settings: AppSettings, renderer: PageRenderer, token: str = ""
) -> HTMLResponse:
    link = await find_guardian_link(session, settings, token)
    return render_consent_page(renderer, link, token)


@router.post("/withdraw")
async def withdraw_consent(
    session: RequestSession,
    settings: AppSettings,
    renderer: PageRenderer,
    token: Annotated[str, Form()] = "",
) -> HTMLResponse:
    link = await find_guardian_link(session, settings, token)
    if link is not None:
        await service.set_withdrawal(session, link, has_withdrawn=True)
    return render_consent_page(renderer, link, token)


@router.post("/restore")
async def restore_consent(
    session: RequestSession,
    settings: AppSettings,
    renderer: PageRenderer,
    token: Annotated[str, Form()] = "",
) -> HTMLResponse:
    link = await find_guardian_link(session, settings, token)
    if link is not None:
        await service.set_withdrawal(session, link, has_withdrawn=False)
    return render_consent_page(renderer, link, token)
