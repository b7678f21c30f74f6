import asyncio
from uuid import uuid4

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, text

from dev.databases import create_alembic_config, create_scratch_database
from geolda.activity.queries import list_notifications
from geolda.database import Database, create_engine
from geolda.models import load_metadata

INSERT_REVISION_0003_NOTIFICATIONS = text("""
    WITH recipient AS (
        INSERT INTO users (
            id, email, display_name, bio, language, is_artist, role, status,
            disabled_push_categories, created_at, guardian_consent, follower_count,
            recent_sale_count, rating_sum, rating_count
        )
        VALUES (
            :user_id, 'reader@example.com', 'Reader', '', 'ko', false, 'member', 'active',
            '{}', now(), false, 0, 0, 0, 0
        )
    )
    INSERT INTO notifications (id, user_id, type, created_at, read_at, push_attempt_count)
    VALUES
        (gen_random_uuid(), :user_id, 'outbid', now(), NULL, 0),
        (gen_random_uuid(), :user_id, 'outbid', now() - interval '1 day', now(), 0)
""")


async def test_migrated_schema_matches_models(database):
    def list_differences(connection):
        return compare_metadata(MigrationContext.configure(connection), load_metadata())

    async with database.autocommit_engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []


async def test_downgrade_to_base_drops_every_table():
    async with create_scratch_database("geolda_test") as database_url:
        await asyncio.to_thread(command.downgrade, create_alembic_config(database_url), "base")

        engine = create_engine(database_url)
        async with engine.connect() as connection:
            table_names = await connection.run_sync(lambda sync: inspect(sync).get_table_names())
        await engine.dispose()

    assert table_names == ["alembic_version"]


async def test_upgrade_from_0003_keeps_notification_read_state():
    user_id = uuid4()
    async with create_scratch_database("geolda_test") as database_url:
        config, database = create_alembic_config(database_url), Database(database_url)
        await asyncio.to_thread(command.downgrade, config, "0003")
        async with database.begin_transaction() as session:
            await session.execute(INSERT_REVISION_0003_NOTIFICATIONS, {"user_id": user_id})

        await asyncio.to_thread(command.upgrade, config, "head")

        async with database.open_autocommit_session() as session:
            page = await list_notifications(session, user_id, None)
        await database.close_connections()

    assert [notification.is_read for notification in page.items] == [False, True]
