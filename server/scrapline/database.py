from sqlalchemy import make_url
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine

SessionFactory = async_sessionmaker[AsyncSession]


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        # Statement parameters hold personal data, which must not reach the logs.
        hide_parameters=True,
        # Replaces a connection that the database has dropped, before a request fails on it.
        pool_pre_ping=True,
        # JIT compilation takes longer than any query that it could accelerate here.
        connect_args={"server_settings": {"jit": "off"}},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


def violates_constraint(error: IntegrityError, constraint_name: str) -> bool:
    return getattr(error.driver_exception, "constraint_name", None) == constraint_name
