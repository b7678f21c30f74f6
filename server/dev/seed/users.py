import asyncio
from dataclasses import dataclass
from uuid import UUID

from dev.seed.context import PASSWORD, SeedContext, read_artwork
from geolda.clock import get_korean_date
from geolda.models.user import User, UserRole


@dataclass(frozen=True)
class SeedUser:
    key: str
    display_name: str
    region: str
    avatar_work_key: str | None = None
    bio: str = ""
    age: int | None = None
    guardian_email: str | None = None


# In the order of the catalog's artistIndex.
ARTISTS = [
    SeedUser(
        "sea",
        "Sea Studio",
        "jeju",
        "west_sea_sunset",
        "I paint the sea outside my window, in thick oil, most mornings before work.",
    ),
    SeedUser(
        "ink", "먹빛 화실", "jeonbuk", "first_plum", "전주 한지에 먹과 옅은 색으로 계절을 그립니다."
    ),
    SeedUser(
        "field",
        "Field Notes",
        "gangwon",
        "afterglow_field",
        "Large, slow paintings about light on open land.",
    ),
    SeedUser(
        "crayon",
        "Crayon Club",
        "daegu",
        "my_cat_nabi",
        "I draw my cat, whales and rockets.",
        age=12,
        guardian_email="guardian@example.com",
    ),
    SeedUser(
        "exposure",
        "Long Exposure",
        "busan",
        "polar_night",
        "Landscape photographs taken before sunrise.",
    ),
    SeedUser(
        "kiln",
        "Icheon Kiln",
        "gyeonggi",
        "tea_bowl",
        "Porcelain and celadon, fired with wood four times a year.",
    ),
    SeedUser(
        "stone",
        "돌과 나무 공방",
        "chungnam",
        "bronze_orbit",
        "돌, 나무, 청동으로 손에 닿는 크기의 조각을 만듭니다.",
    ),
    SeedUser(
        "press",
        "Press 8",
        "seoul",
        "persimmon_season",
        "Small editions, printed by hand in Euljiro.",
    ),
]
BUYERS = [
    SeedUser("bluedoor", "Blue Door", "seoul", "ginkgo_letters"),
    SeedUser("quietflat", "Quiet Flat", "incheon"),
    SeedUser("cafe", "Corner Cafe", "daejeon"),
]
OTHER_USERS = [
    SeedUser("newcomer", "Empty Wall", "ulsan"),
    SeedUser("sketchbook", "Sketchbook", "sejong", age=11),
    SeedUser("moderator", "Geolda Team", "seoul"),
]


async def seed_user(context: SeedContext, user: SeedUser) -> None:
    body = {
        "email": f"{user.key}@example.com",
        "password": PASSWORD,
        "displayName": user.display_name,
        "region": user.region,
        "birthYear": get_korean_date().year - user.age if user.age else None,
        "guardianConsent": user.guardian_email is not None,
        "guardianEmail": user.guardian_email,
    }
    result = (await context.client.post("/auth/signup", json=body)).raise_for_status().json()
    context.access_tokens[user.key] = result["accessToken"]
    context.user_ids[user.key] = result["user"]["id"]
    if user.avatar_work_key:
        path = await context.upload_image(user.key, read_artwork(user.avatar_work_key), "avatar")
        await context.call_api(user.key, "PATCH /me", {"avatarPath": path, "bio": user.bio})


async def seed_users(context: SeedContext) -> None:
    await asyncio.gather(*(seed_user(context, user) for user in ARTISTS + BUYERS + OTHER_USERS))
    async with context.database.begin_transaction() as session:
        moderator = await session.get_one(User, UUID(context.user_ids["moderator"]))
        moderator.role = UserRole.MODERATOR
