"""Password hashing. bcrypt takes about 0.3 s: it runs in a thread, outside any database transaction."""

import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# bcrypt_sha256 hashes the password first; plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Keyboards encode the same letter differently, for example with a separate or a precomposed nukta."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await run_in_threadpool(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing does not reveal an account."""
    return await run_in_threadpool(password_context.verify, normalize_password(password), password_hash)
