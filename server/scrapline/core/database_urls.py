"""Converts DATABASE_URL, a standard libpq URL, for asyncpg and for PostgreSQL's command-line tools."""

from urllib.parse import quote, urlencode

from sqlalchemy import URL, make_url

# asyncpg would send these to the server as settings. DATABASE_TIMEOUT_SECONDS has their purpose.
LIBPQ_TIMEOUT_PARAMETERS = (
    "connect_timeout",
    "keepalives",
    "keepalives_count",
    "keepalives_idle",
    "keepalives_interval",
    "tcp_user_timeout",
)


def render_url(url: URL) -> str:
    base_url = url.set(drivername="postgresql", query={}).render_as_string(hide_password=False)
    # SQLAlchemy encodes a space in the query as "+", which libpq does not decode.
    return f"{base_url}?{urlencode(url.query, doseq=True, quote_via=quote)}" if url.query else base_url


def build_asyncpg_dsn(database_url: str) -> str:
    return render_url(make_url(database_url).difference_update_query(LIBPQ_TIMEOUT_PARAMETERS))


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def replace_database_name(database_url: str, database_name: str) -> str:
    return render_url(make_url(database_url).set(database=database_name))


def split_password(database_url: str) -> tuple[str, str | None]:
    """Return `database_url` without its password, and the password."""
    url = make_url(database_url)
    public_url = URL.create(url.drivername, url.username, None, url.host, url.port, url.database, url.query)
    password = url.password or next(iter(url.normalized_query.get("password", ())), None)
    return render_url(public_url.difference_update_query(["password"])), password
