"""An open report of each type, and a history in which only an extra message is hidden."""

from datetime import timedelta
from uuid import UUID

from dev.seed.context import SeedContext
from dev.seed.conversations import SeedMessage, seed_message

SPAM_TEXT = "Half price on every print today only! Forward this to ten friends."
PREPAYMENT_TEXT = "Pay the full amount in the next ten minutes or it goes to someone else."


async def create_report(
    context: SeedContext, reporter_key: str, target: dict[str, str], category: str, reason: str = ""
) -> str:
    """Return the report's API path for moderators."""
    body = target | {"category": category, "reason": reason}
    report = await context.call_api(reporter_key, "POST /reports", body)
    return f"/admin/reports/{report['id']}"


def build_target(target_type: str, target_id: object) -> dict[str, str]:
    return {"targetType": target_type, "targetId": str(target_id)}


async def create_message_report(context: SeedContext, text: str, category: str) -> str:
    body = {"recipientId": context.user_ids["cafe"]}
    conversation = await context.call_api("press", "POST /conversations", body)
    message_id = await seed_message(
        context, UUID(conversation["id"]), SeedMessage("press", text), timedelta()
    )
    return await create_report(context, "cafe", build_target("message", message_id), category)


async def seed_history(context: SeedContext) -> None:
    work = build_target("work", context.works["tea_bowl"]["id"])
    path = await create_report(context, "quietflat", work, "other", "The price seems too high.")
    await context.call_api("moderator", f"POST {path}/dismiss")

    path = await create_message_report(context, SPAM_TEXT, "spam")
    await context.call_api("moderator", f"POST {path}/hide")


async def seed_queue(context: SeedContext) -> None:
    work = build_target("work", context.works["violet_hour"]["id"])
    await create_report(
        context, "cafe", work, "copiedWork", "I saw the same picture on a poster in a museum shop."
    )
    await create_message_report(context, PREPAYMENT_TEXT, "scam")

    reviews = await context.call_api("sea", f"GET /users/{context.user_ids['sea']}/reviews")
    rating = build_target("rating", min(reviews["items"], key=lambda item: item["stars"])["id"])
    await create_report(context, "sea", rating, "other", "It arrived on the day that we agreed.")

    user = build_target("user", context.user_ids["exposure"])
    await create_report(context, "ink", user, "spam", "같은 홍보 메시지를 계속 보내요.")
    await create_report(context, "quietflat", work, "copiedWork")


async def seed_reports(context: SeedContext) -> None:
    await seed_history(context)
    await seed_queue(context)
