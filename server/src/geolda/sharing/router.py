from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.responses import HTMLResponse

from geolda.dependencies import AppSettings, RequestSession
from geolda.html_pages import choose_language
from geolda.sharing import pages

router = APIRouter(include_in_schema=False)

AcceptLanguage = Annotated[str, Header()]


@router.get("/share/works/{id}")
async def get_work_page(
    session: RequestSession, settings: AppSettings, id: str, accept_language: AcceptLanguage = ""
) -> HTMLResponse:
    return await pages.render_work_page(session, settings, choose_language(accept_language), id)


@router.get("/share/artists/{id}")
async def get_artist_page(
    session: RequestSession, settings: AppSettings, id: str, accept_language: AcceptLanguage = ""
) -> HTMLResponse:
    return await pages.render_artist_page(session, settings, choose_language(accept_language), id)
