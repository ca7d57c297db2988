"""Password hashing. bcrypt takes about 0.3 s, so it runs in a thread."""

from fastapi.concurrency import run_in_threadpool
from passlib.context import CryptContext

# bcrypt_sha256 hashes the password first; plain bcrypt ignores everything after 72 bytes.
password_context = CryptContext(schemes=["bcrypt_sha256"])


async def hash_password(password: str) -> str:
    return await run_in_threadpool(password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so that timing does not reveal an account."""
    return await run_in_threadpool(password_context.verify, password, password_hash)
