from uuid import uuid4

import pytest

from geolda.clock import get_korean_date
from geolda.errors import ApiError
from geolda.models.block import Block
from geolda.models.user import UserStatus
from geolda.users.service import require_reachable_user

MINOR_BIRTH_YEAR = get_korean_date().year - 14


@pytest.fixture
def get_refusal_code(database, buyer):
    async def get_refusal_code(recipient_id):
        try:
            async with database.open_autocommit_session() as session:
                await require_reachable_user(session, buyer.id, recipient_id)
        except ApiError as error:
            return error.body.code
        return None

    return get_refusal_code


@pytest.mark.parametrize(
    ("columns", "expected_code"),
    [
        ({}, None),
        ({"birth_year": MINOR_BIRTH_YEAR - 1}, None),
        ({"birth_year": MINOR_BIRTH_YEAR, "guardian_consent": True}, None),
        ({"birth_year": MINOR_BIRTH_YEAR}, "userUnavailable"),
        ({"status": UserStatus.HIDDEN}, "userUnavailable"),
        ({"status": UserStatus.DELETION_REQUESTED}, "userUnavailable"),
    ],
)
async def test_only_a_user_who_can_trade_is_reachable(
    get_refusal_code, create_user, columns, expected_code
):
    recipient = await create_user(**columns)

    assert await get_refusal_code(recipient.id) == expected_code


async def test_own_id_is_refused_as_self_action(get_refusal_code, buyer):
    assert await get_refusal_code(buyer.id) == "selfAction"


async def test_unknown_id_is_not_found(get_refusal_code):
    assert await get_refusal_code(uuid4()) == "notFound"


async def test_blocked_sender_is_refused(get_refusal_code, buyer, seller, insert_row):
    await insert_row(Block(blocker_id=seller.id, blocked_id=buyer.id))

    assert await get_refusal_code(seller.id) == "blocked"
