import asyncio

from passlib.context import CryptContext

# Plain bcrypt ignores input past 72 bytes, which is 24 Hangul syllables.
PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(PASSWORD_CONTEXT.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None this takes as long as a real check and returns False."""
    return await asyncio.to_thread(PASSWORD_CONTEXT.verify, password, password_hash)
