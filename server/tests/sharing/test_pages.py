from datetime import UTC, datetime
from html.parser import HTMLParser
from uuid import uuid4

import pytest

from geolda.models.user import UserStatus
from geolda.models.work import WorkStatus

MARKUP = '"><script>a</script>'


class ParsedPage(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.status_code = response.status_code
        self.html = response.text
        self.metadata = {}
        self.link_urls = []
        self.feed(response.text)

    def handle_starttag(self, tag, attrs):
        attributes = dict(attrs)
        if tag == "a":
            self.link_urls.append(attributes["href"])
        elif "property" in attributes:
            self.metadata[attributes["property"]] = attributes["content"]


@pytest.fixture
def fetch_page(guest_client):
    async def fetch_page(path, accept_language="en-GB"):
        headers = {"Accept-Language": accept_language}
        return ParsedPage(await guest_client.get(f"/share/{path}", headers=headers))

    return fetch_page


async def test_work_page_has_open_graph_tags_with_absolute_urls(fetch_page, create_work):
    work = await create_work()

    page = await fetch_page(f"works/{work.id}")

    expected = {
        "og:title": "Surf at Hyeopjae",
        "og:description": "₩50,000 · Sea Studio",
        "og:url": f"http://geolda.test/share/works/{work.id}",
        "og:image": f"http://geolda.test/media/{work.image_paths[0]}/2048.jpg",
    }
    assert page.metadata.items() >= expected.items()


async def test_work_page_links_to_app_and_artist(fetch_page, create_work, seller):
    work = await create_work()

    page = await fetch_page(f"works/{work.id}")

    assert page.link_urls == [f"geolda://works/{work.id}", f"/share/artists/{seller.id}"]


async def test_work_page_shows_dimensions(fetch_page, create_work):
    work = await create_work(width_cm=14, height_cm=7.5, depth_cm=14)

    assert "14 × 7.5 × 14 cm" in (await fetch_page(f"works/{work.id}")).html


@pytest.mark.parametrize("accept_language", ["ko-KR,ko;q=0.9", ""])
async def test_korean_or_missing_language_returns_korean_page(
    fetch_page, create_work, accept_language
):
    page = await fetch_page(f"works/{(await create_work()).id}", accept_language)

    assert page.metadata["og:description"] == "50,000원 · Sea Studio"
    assert "걸다에서 열기" in page.html


@pytest.mark.parametrize(
    ("highest_offer", "expected"),
    [(None, "Starting price · ₩100,000"), (120_000, "Highest offer · ₩120,000")],
)
async def test_auction_page_labels_its_price(fetch_page, create_auction, highest_offer, expected):
    work = await create_auction(highest_offer)

    assert (await fetch_page(f"works/{work.id}")).metadata["og:description"].startswith(expected)


async def test_auction_page_shows_end_in_korean_time(fetch_page, create_auction):
    work = await create_auction(ends_at=datetime(2099, 3, 1, 20, 30, tzinfo=UTC))

    assert "Auction ends 2 Mar, 05:30" in (await fetch_page(f"works/{work.id}")).html


async def test_sold_work_page_states_its_status(fetch_page, create_work):
    work = await create_work(status=WorkStatus.SOLD)

    assert (await fetch_page(f"works/{work.id}")).metadata["og:description"].startswith("Sold")


async def test_artist_page_has_latest_work_as_open_graph_image(fetch_page, create_work, seller):
    await create_work()
    work = await create_work()

    page = await fetch_page(f"artists/{seller.id}")

    assert page.metadata["og:image"] == f"http://geolda.test/media/{work.image_paths[0]}/2048.jpg"


async def test_artist_page_without_works_has_no_image(fetch_page, seller):
    page = await fetch_page(f"artists/{seller.id}")

    assert page.metadata["og:title"] == "Sea Studio"
    assert "og:image" not in page.metadata


async def test_artist_page_links_to_app_and_public_works(fetch_page, create_work, seller):
    work = await create_work()
    await create_work(status=WorkStatus.DRAFT)

    page = await fetch_page(f"artists/{seller.id}")

    assert page.link_urls == [f"geolda://artists/{seller.id}", f"/share/works/{work.id}"]


@pytest.mark.parametrize("path", ["works/{0.id}", "artists/{0.seller_id}"])
async def test_markup_in_user_text_stays_text(fetch_page, create_user, create_work, path):
    artist = await create_user(display_name=MARKUP, bio=MARKUP)
    work = await create_work(artist.id, title=MARKUP, medium=MARKUP, description=MARKUP)

    page = await fetch_page(path.format(work))

    assert "<script" not in page.html
    assert page.metadata["og:title"] == MARKUP


@pytest.mark.parametrize("status", [WorkStatus.DRAFT, WorkStatus.HIDDEN, WorkStatus.WITHDRAWN])
async def test_private_work_returns_404_without_its_title(fetch_page, create_work, status):
    work = await create_work(status=status)

    page = await fetch_page(f"works/{work.id}")

    assert page.status_code == 404
    assert work.title not in page.html


@pytest.mark.parametrize("path", ["works/{0.id}", "artists/{0.seller_id}"])
@pytest.mark.parametrize("status", [UserStatus.HIDDEN, UserStatus.DELETION_REQUESTED])
async def test_inactive_artist_returns_404(fetch_page, create_user, create_work, path, status):
    work = await create_work((await create_user(status=status)).id)

    assert (await fetch_page(path.format(work))).status_code == 404


@pytest.mark.parametrize("path", ["works/{}", "works/3f2a", "artists/3f2a"])
async def test_unknown_or_truncated_id_returns_not_found_page(fetch_page, path):
    page = await fetch_page(path.format(uuid4()))

    assert page.status_code == 404
    assert page.link_urls == ["geolda://explore"]
