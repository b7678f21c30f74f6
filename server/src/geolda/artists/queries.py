from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from geolda.artists.schemas import ArtistProfile, ArtistSummary, ArtistWithLatestWork
from geolda.errors import NotFoundError
from geolda.json_columns import build_json_object
from geolda.models.follow import Follow
from geolda.models.user import User, UserStatus
from geolda.models.work import Work
from geolda.pagination import Page, PagedQuery
from geolda.users.queries import VIEWER_ID
from geolda.works.artist_works import IS_ON_PROFILE
from geolda.works.queries import SELECT_WORK_SUMMARIES
from geolda.works.text_search import (
    build_pattern_condition,
    build_text_parameters,
    build_token_condition,
)

ARTIST_ID = bindparam("artist_id", type_=Uuid)


def select_latest_work(artist_id: SQLColumnExpression[Any]) -> Label[Any]:
    """Return a column that validates as WorkSummary, or NULL if the profile shows no work."""
    summary = build_json_object(**dict(SELECT_WORK_SUMMARIES.selected_columns.items()))
    return (
        SELECT_WORK_SUMMARIES.with_only_columns(summary)
        .where(Work.seller_id == artist_id, IS_ON_PROFILE)
        .order_by(Work.published_at.desc(), Work.id.desc())
        .limit(1)
        .correlate_except(Work, User)
        .label("latest_work")
    )


SELECT_ARTIST_SUMMARIES = select(
    User.id,
    User.display_name,
    User.avatar_path,
    User.region,
    User.follower_count,
    User.rating_avg,
    User.rating_count,
    exists()
    .where(Follow.artist_id == User.id, Follow.follower_id == VIEWER_ID)
    .correlate(User)
    .label("is_following"),
).where(User.status == UserStatus.ACTIVE)

SELECT_ARTIST_PROFILE = SELECT_ARTIST_SUMMARIES.add_columns(
    select_latest_work(ARTIST_ID),
    select(func.count()).where(Work.seller_id == ARTIST_ID, IS_ON_PROFILE).label("work_count"),
    User.bio,
    User.is_artist,
    User.created_at,
).where(User.id == ARTIST_ID)

POPULARITY_SORT_KEY = (User.follower_count, User.recent_sale_count, User.id)

POPULAR_ARTISTS = PagedQuery(
    Page[ArtistSummary], SELECT_ARTIST_SUMMARIES.where(User.is_artist), POPULARITY_SORT_KEY
)

MATCHING_ARTISTS = PagedQuery(
    Page[ArtistSummary],
    SELECT_ARTIST_SUMMARIES.where(
        User.is_artist,
        build_token_condition(User.search_text),
        build_pattern_condition(User.search_text),
    ),
    POPULARITY_SORT_KEY,
)

FOLLOWED_ARTISTS = PagedQuery(
    Page[ArtistWithLatestWork],
    SELECT_ARTIST_SUMMARIES.add_columns(select_latest_work(Follow.artist_id))
    .join(Follow, Follow.artist_id == User.id)
    .where(Follow.follower_id == VIEWER_ID),
    sort_key=[Follow.created_at, Follow.artist_id],
)


async def search_artists(
    session: AsyncSession, query: str, viewer_id: UUID | None, cursor: str | None
) -> Page[ArtistSummary]:
    parameters = build_text_parameters(query)
    return await MATCHING_ARTISTS.fetch_page(session, cursor, viewer_id=viewer_id, **parameters)


async def get_artist_profile(
    session: AsyncSession, artist_id: UUID, viewer_id: UUID | None
) -> ArtistProfile:
    parameters = {"artist_id": artist_id, "viewer_id": viewer_id}
    profile = (await session.execute(SELECT_ARTIST_PROFILE, parameters)).one_or_none()
    if profile is None:
        raise NotFoundError("User", artist_id)
    return ArtistProfile.model_validate(profile._asdict())
