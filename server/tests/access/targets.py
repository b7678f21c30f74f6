"""Creates what a route acts on, and returns the values of its request's placeholders."""

from types import SimpleNamespace

from geolda.media.schemas import FULL_FILE_NAME
from geolda.media.storage import write_media_files
from geolda.models.notification import Notification, NotificationType
from geolda.models.transaction import TransactionState
from geolda.models.work import WorkStatus

TARGET_FIXTURE_NAMES = [
    "create_auction",
    "create_commission",
    "create_media",
    "create_transaction",
    "create_work",
    "hide_target",
    "insert_row",
    "report_target",
    "settings",
    "store_message",
]


def fill_placeholders(body, values):
    return body and {
        name: value.format(**values) if isinstance(value, str) else value
        for name, value in body.items()
    }


def load_target_fixtures(request):
    return SimpleNamespace(**{name: request.getfixturevalue(name) for name in TARGET_FIXTURE_NAMES})


class Targets:
    """`owner` owns each "own" target or is the party that may act. `other_user` is active."""

    def __init__(self, fixtures, owner, other_user):
        self.fixtures = fixtures
        self.owner = owner
        self.other_user = other_user

    async def get_other_user(self):
        return {"id": self.other_user.id}

    async def get_own_email(self):
        return {"email": self.owner.email}

    async def create_other_work(self):
        return {"id": (await self.fixtures.create_work(self.other_user.id)).id}

    async def create_other_auction(self):
        auction = await self.fixtures.create_auction(seller_id=self.other_user.id)
        return {"id": auction.id}

    async def create_led_auction(self):
        auction = await self.fixtures.create_auction(
            120_000, self.owner, seller_id=self.other_user.id
        )
        return {"id": auction.id}

    async def create_public_image(self):
        media = await self.fixtures.create_media(self.other_user.id)
        await write_media_files(self.fixtures.settings, media.path, {FULL_FILE_NAME: b"content"})
        return {"path": media.path, "file_name": FULL_FILE_NAME}

    async def create_own_work(self, status=WorkStatus.ACTIVE):
        return {"id": (await self.fixtures.create_work(self.owner.id, status=status)).id}

    async def create_own_draft(self):
        return await self.create_own_work(WorkStatus.DRAFT)

    async def create_own_ended_work(self):
        return await self.create_own_work(WorkStatus.ENDED)

    async def create_own_sale(self, state=TransactionState.REQUESTED):
        work = await self.fixtures.create_work(self.owner.id)
        return {"id": (await self.fixtures.create_transaction(state, work)).id}

    async def create_own_promised_sale(self):
        return await self.create_own_sale(TransactionState.PROMISED)

    async def create_own_completed_sale(self):
        return await self.create_own_sale(TransactionState.COMPLETED)

    async def create_received_commission(self):
        return {"id": (await self.fixtures.create_commission(artist_id=self.owner.id)).id}

    async def create_sent_commission(self):
        return {"id": (await self.fixtures.create_commission(buyer_id=self.owner.id)).id}

    async def create_own_conversation(self):
        message = await self.fixtures.store_message(self.other_user, self.owner)
        return {"id": message.conversation_id, "message_id": message.id}

    async def create_own_notification(self):
        notification = Notification(user_id=self.owner.id, type=NotificationType.OUTBID)
        return {"id": (await self.fixtures.insert_row(notification)).id}

    async def create_open_report(self):
        work = await self.fixtures.create_work(self.owner.id)
        return {"id": (await self.fixtures.report_target("work", work)).rsplit("/")[-1]}

    async def create_hidden_report(self):
        work = await self.fixtures.create_work(self.owner.id)
        return {"id": (await self.fixtures.hide_target("work", work)).rsplit("/")[-1]}
