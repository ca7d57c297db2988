from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base, build_trigram_index


def get_area_name(locality_label: str) -> str:
    """Return `locality_label` without its district and PIN code."""
    return locality_label.rpartition(", ")[0]


class Locality(Base):
    __tablename__ = "localities"
    __table_args__ = (
        build_trigram_index("ix_localities_name_key", "name_key"),
        Index("ix_localities_point", text("point(lng, lat)"), postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    label: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # The C collation lets a B-tree index serve LIKE prefixes in any database locale.
    pin_code: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    name_key: Mapped[str] = mapped_column(Text(collation="C"))
    district_key: Mapped[str] = mapped_column(Text(collation="C"), index=True)
    # The concatenated keys of the name, the district and the district's alias.
    search_key: Mapped[str] = mapped_column(Text(collation="C"), index=True)
