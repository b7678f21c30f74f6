"""Renders the templates that extend account_pages/layout.html."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse

from geolda.dependencies import AppSettings
from geolda.html_pages import choose_language, render_page
from geolda.models.user import Language


@dataclass(frozen=True)
class AccountPageRenderer:
    language: Language
    contact_email: str

    def render_page(
        self, template_name: str, status_code: int = HTTPStatus.OK, **context: object
    ) -> HTMLResponse:
        return render_page(
            template_name, self.language, status_code, contact_email=self.contact_email, **context
        )


async def get_page_renderer(
    settings: AppSettings, accept_language: Annotated[str, Header()] = ""
) -> AccountPageRenderer:
    return AccountPageRenderer(choose_language(accept_language), settings.contact_email)


PageRenderer = Annotated[AccountPageRenderer, Depends(get_page_renderer)]
