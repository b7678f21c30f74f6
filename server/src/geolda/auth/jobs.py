from sqlalchemy import delete

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.models.password_reset_code import PasswordResetCode
from geolda.models.refresh_token import RefreshToken


async def delete_expired_credentials(database: Database) -> None:
    current_time = get_current_time()
    async with database.open_autocommit_session() as session:
        await session.execute(delete(RefreshToken).where(RefreshToken.expires_at <= current_time))
        await session.execute(
            delete(PasswordResetCode).where(PasswordResetCode.expires_at <= current_time)
        )
