from uuid import uuid4


def build_write(**fields):
    """Return the body of an idempotent write, with a new `id` unless `fields` has one."""
    return {"id": str(uuid4())} | fields
