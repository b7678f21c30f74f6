"""Rows stored under revision 0003, the first release, after an upgrade to the current schema."""

import asyncio
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import select, text

from dev.databases import create_alembic_config, create_scratch_database
from geolda.account_closure.link_tokens import create_link_token
from geolda.activity.queries import list_notifications
from geolda.artists.queries import search_artists
from geolda.database import Database
from geolda.guardian_consent.links import LINK_TOKEN_AUDIENCE, find_guardian_link
from geolda.models.work import IS_ACTIVE, Work
from geolda.users.queries import find_user_by_email
from geolda.works.text_search import build_text_parameters, build_token_condition

USER_ID = uuid4()
FULL_WIDTH_EMAIL = "\N{FULLWIDTH LATIN SMALL LETTER A}rtist@example.com"
INSERT_RELEASED_ROWS = text("""
    WITH artist AS (
        INSERT INTO users (
            id, email, display_name, bio, language, is_artist, role, status,
            disabled_push_categories, created_at, guardian_consent, follower_count,
            recent_sale_count, rating_sum, rating_count, region, birth_year, guardian_email,
            consent_withdrawn_at
        )
        VALUES (
            :user_id, :email, 'Morning Studio', '', 'ko', true, 'member', 'active',
            '{}', now(), false, 0, 0, 0, 0, 'seoul', extract(year FROM now()) - 12,
            'guardian@example.com', now()
        )
    ), work AS (
        INSERT INTO works (
            id, seller_id, status, created_at, published_at, title, medium, description,
            image_paths, colors, sale_type, price, bid_count, is_announcement_pending,
            is_price_drop_pending
        )
        VALUES (
            gen_random_uuid(), :user_id, 'active', now(), now(), 'Moon Jar', '', '',
            '{}', '{}', 'fixed', 50000, 0, false, false
        )
    )
    INSERT INTO notifications (id, user_id, type, created_at, read_at, push_attempt_count)
    VALUES
        (gen_random_uuid(), :user_id, 'outbid', now(), NULL, 0),
        (gen_random_uuid(), :user_id, 'outbid', now() - interval '1 day', now(), 0)
""")
SELECT_COMPETING_INDEX_NAMES = text(
    "SELECT indexname FROM pg_indexes WHERE indexname ~ '^ix_(works|users)_(?!search)'"
)


@pytest.fixture(scope="module")
async def upgraded_session():
    async with create_scratch_database("geolda_test") as database_url:
        config, database = create_alembic_config(database_url), Database(database_url)
        await asyncio.to_thread(command.downgrade, config, "base")
        await asyncio.to_thread(command.upgrade, config, "0003")
        async with database.begin_transaction() as session:
            await session.execute(
                INSERT_RELEASED_ROWS, {"user_id": USER_ID, "email": FULL_WIDTH_EMAIL}
            )

        await asyncio.to_thread(command.upgrade, config, "head")

        async with database.begin_transaction() as session:
            # Any other plan would recompute the tokens instead of reading the stored index.
            await session.execute(text("SET LOCAL enable_seqscan = off"))
            await session.execute(text("SET LOCAL enable_indexscan = off"))
            for index_name in await session.scalars(SELECT_COMPETING_INDEX_NAMES):
                await session.execute(text(f"DROP INDEX {index_name}"))
            yield session
        await database.close_connections()


async def test_notifications_keep_read_state(upgraded_session):
    page = await list_notifications(upgraded_session, USER_ID, None)

    assert [notification.is_read for notification in page.items] == [False, True]


async def test_artist_index_finds_stored_name(upgraded_session):
    page = await search_artists(upgraded_session, "morning", None, None)

    assert [artist.id for artist in page.items] == [USER_ID]


async def test_work_index_finds_stored_title(upgraded_session):
    statement = select(Work.title).where(IS_ACTIVE, build_token_condition(Work.search_text))

    assert await upgraded_session.scalar(statement, build_text_parameters("moon")) == "Moon Jar"


async def test_full_width_email_is_found_by_normalized_address(upgraded_session):
    user = await find_user_by_email(upgraded_session, "artist@example.com")

    assert user.id == USER_ID


async def test_link_without_email_finds_guardian_who_withdrew(upgraded_session, settings):
    token = create_link_token(settings, LINK_TOKEN_AUDIENCE, USER_ID, lifetime=None)

    link = await find_guardian_link(upgraded_session, settings, token)

    assert (link.guardian.email, link.guardian.has_withdrawn) == ("guardian@example.com", True)
