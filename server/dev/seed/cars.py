"""Invented end-of-life cars."""

from dataclasses import dataclass
from random import Random

from scrapline.models import Fuel

RUPEES_PER_KG = 26

# Each color's sample photos show one body style.
HATCHBACK_COLORS = ("red", "yellow")
TALL_HATCHBACK_COLORS = ("green",)
SALOON_COLORS = ("blue", "silver")
SUV_COLORS = ("white",)

REGISTRATION_PATTERNS = [
    "DL%C??%###",
    "DL%C??%###",
    "DL %C ?? %###",
    "DL%C?%###",
    "HR26??%###",
    "HR 51 ? %###",
    "UP16?%###",
    "UP 14 ?? %###",
]
PRE_1989_REGISTRATION_PATTERN = "DE? %###"
PATTERN_ALPHABETS = {"#": "0123456789", "%": "123456789", "?": "ABCDEFGHJKLMNPRSTUVW"}


@dataclass(frozen=True)
class CarModel:
    make: str
    name: str
    years: range
    fuels: tuple[Fuel, ...]
    weight_kg: int
    colors: tuple[str, ...]


@dataclass(frozen=True)
class Car:
    model: CarModel
    year: int
    fuel: Fuel
    color: str
    weight_kg: int
    registration_number: str

    @property
    def price_rupees(self) -> int:
        return round(self.weight_kg * RUPEES_PER_KG, -2)


CAR_MODELS = [
    CarModel("Maruti", "800", range(1994, 2009), (Fuel.PETROL, Fuel.LPG), 650, HATCHBACK_COLORS),
    CarModel("Maruti", "Alto", range(2001, 2011), (Fuel.PETROL, Fuel.CNG), 730, HATCHBACK_COLORS),
    CarModel("Maruti", "Zen", range(1996, 2006), (Fuel.PETROL,), 760, HATCHBACK_COLORS),
    CarModel("Maruti", "Swift", range(2007, 2012), (Fuel.PETROL, Fuel.DIESEL), 1030, HATCHBACK_COLORS),
    CarModel("Tata", "Indica", range(2001, 2013), (Fuel.DIESEL,), 990, HATCHBACK_COLORS),
    CarModel("Fiat", "Palio", range(2002, 2008), (Fuel.PETROL,), 1010, HATCHBACK_COLORS),
    CarModel("Maruti", "Wagon R", range(2001, 2011), (Fuel.PETROL, Fuel.CNG), 840, TALL_HATCHBACK_COLORS),
    CarModel("Hyundai", "Santro", range(1999, 2011), (Fuel.PETROL, Fuel.CNG), 850, TALL_HATCHBACK_COLORS),
    CarModel("Hyundai", "i10", range(2008, 2011), (Fuel.PETROL,), 880, TALL_HATCHBACK_COLORS),
    CarModel("Maruti", "Esteem", range(1997, 2008), (Fuel.PETROL, Fuel.CNG), 870, SALOON_COLORS),
    CarModel("Honda", "City", range(1999, 2011), (Fuel.PETROL,), 1060, SALOON_COLORS),
    CarModel("Hyundai", "Accent", range(2000, 2011), (Fuel.PETROL, Fuel.CNG), 1020, SALOON_COLORS),
    CarModel("Ford", "Ikon", range(2000, 2010), (Fuel.PETROL, Fuel.DIESEL), 990, SALOON_COLORS),
    CarModel("Tata", "Indigo", range(2004, 2014), (Fuel.DIESEL,), 1090, SALOON_COLORS),
    CarModel("Premier", "Padmini", range(1982, 1995), (Fuel.PETROL,), 900, SALOON_COLORS),
    CarModel("Mahindra", "Scorpio", range(2003, 2015), (Fuel.DIESEL,), 1850, SUV_COLORS),
    CarModel("Mahindra", "Bolero", range(2002, 2015), (Fuel.DIESEL,), 1620, SUV_COLORS),
    CarModel("Toyota", "Qualis", range(2000, 2005), (Fuel.DIESEL,), 1520, SUV_COLORS),
]


def generate_identifier(random: Random, pattern: str) -> str:
    """Replace each character of `pattern` that is a key of `PATTERN_ALPHABETS`."""
    return "".join(random.choice(PATTERN_ALPHABETS.get(character, character)) for character in pattern)


def generate_car(random: Random) -> Car:
    model = random.choice(CAR_MODELS)
    year = random.choice(model.years)
    pattern = PRE_1989_REGISTRATION_PATTERN if year < 1989 else random.choice(REGISTRATION_PATTERNS)
    return Car(
        model=model,
        year=year,
        fuel=random.choice(model.fuels),
        color=random.choice(model.colors),
        weight_kg=model.weight_kg - random.randrange(0, 60, 5),
        registration_number=generate_identifier(random, pattern),
    )
