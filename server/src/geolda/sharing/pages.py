"""The pages behind shared links. They show what a guest sees in the app."""

from http import HTTPStatus
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.artists.queries import get_artist_profile
from geolda.clock import KOREAN_TIME_ZONE
from geolda.errors import NotFoundError
from geolda.formatting import format_price
from geolda.html_pages import render_page
from geolda.models.user import Language
from geolda.settings import Settings
from geolda.sharing.text import TEXT_BY_LANGUAGE
from geolda.works.artist_works import ARTIST_WORKS
from geolda.works.detail import get_work_detail

ARTIST_PAGE_WORK_COUNT = 6


def parse_link_id(link_id: str) -> UUID:
    """A truncated link gets the not-found page instead of the API's JSON validation error."""
    try:
        return UUID(link_id)
    except ValueError as error:
        raise NotFoundError("Link", link_id) from error


def render_not_found_page(language: Language) -> HTMLResponse:
    return render_page(
        "sharing/not_found.html", language, HTTPStatus.NOT_FOUND, text=TEXT_BY_LANGUAGE[language]
    )


def render_share_page(
    template_name: str, settings: Settings, language: Language, **context: object
) -> HTMLResponse:
    return render_page(
        template_name,
        language,
        HTTPStatus.OK,
        text=TEXT_BY_LANGUAGE[language],
        public_url=settings.public_url,
        format_price=format_price,
        **context,
    )


async def render_work_page(
    session: AsyncSession, settings: Settings, language: Language, link_id: str
) -> HTMLResponse:
    try:
        work = await get_work_detail(session, parse_link_id(link_id), viewer_id=None)
    except NotFoundError:
        return render_not_found_page(language)
    return render_share_page(
        "sharing/work.html", settings, language, time_zone=KOREAN_TIME_ZONE, work=work
    )


async def render_artist_page(
    session: AsyncSession, settings: Settings, language: Language, link_id: str
) -> HTMLResponse:
    try:
        artist = await get_artist_profile(session, parse_link_id(link_id), viewer_id=None)
    except NotFoundError:
        return render_not_found_page(language)
    works = await ARTIST_WORKS.fetch_page(session, cursor=None, artist_id=artist.id)
    return render_share_page(
        "sharing/artist.html",
        settings,
        language,
        artist=artist,
        works=works.items[:ARTIST_PAGE_WORK_COUNT],
    )
