"""Renders the few web pages that the server has. Autoescaping keeps users' text as text."""

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from geolda.models.user import Language

TEMPLATES = Environment(loader=PackageLoader("geolda"), autoescape=True, undefined=StrictUndefined)

SECURITY_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
    # Some pages have an emailed token in their URL.
    "Referrer-Policy": "no-referrer",
    "Cache-Control": "no-store",
}


def choose_language(accept_language: str) -> Language:
    """Korean unless the browser's first preference is another language."""
    is_korean = not accept_language or accept_language.lower().startswith(("ko", "*"))
    return Language.KOREAN if is_korean else Language.ENGLISH


def render_page(
    template_name: str, language: Language, status_code: int = 200, **context: object
) -> HTMLResponse:
    html = TEMPLATES.get_template(template_name).render(language=language, **context)
    return HTMLResponse(html, status_code, SECURITY_HEADERS)
