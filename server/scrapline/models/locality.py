from sqlalchemy.orm import Mapped, mapped_column

from scrapline.models.base import Base


class Locality(Base):
    __tablename__ = "localities"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    label: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
