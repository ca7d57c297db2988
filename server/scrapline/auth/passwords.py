"""Password hashing. bcrypt takes about 0.3 s: it runs in a thread, outside any database transaction."""

import unicodedata

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# bcrypt_sha256 hashes the password first; plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def normalize_password(password: str) -> str:
    """Return the NFKC form, because keyboards encode one letter differently, such as one with a nukta."""
    return unicodedata.normalize("NFKC", password)


async def hash_password(password: str) -> str:
    return await run_in_threadpool(password_context.hash, normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether `password` matches. A None `password_hash` takes as long, which hides unknown emails."""
    return await run_in_threadpool(password_context.verify, normalize_password(password), password_hash)
