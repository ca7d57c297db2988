"""Invented end-of-life cars."""

from dataclasses import dataclass
from random import Random

from scrapline.models import Fuel

# Each colour's sample photos show one body style.
HATCHBACK_COLOURS = ("red", "yellow")
TALL_HATCHBACK_COLOURS = ("green",)
SALOON_COLOURS = ("blue", "silver")
SUV_COLOURS = ("white",)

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
    colours: tuple[str, ...]


@dataclass(frozen=True)
class Car:
    model: CarModel
    year: int
    fuel: Fuel
    colour: str
    weight_kg: int
    registration_number: str


CAR_MODELS = [
    CarModel("Maruti", "800", range(1994, 2009), (Fuel.PETROL, Fuel.LPG), 650, HATCHBACK_COLOURS),
    CarModel("Maruti", "Alto", range(2001, 2011), (Fuel.PETROL, Fuel.CNG), 730, HATCHBACK_COLOURS),
    CarModel("Maruti", "Zen", range(1996, 2006), (Fuel.PETROL,), 760, HATCHBACK_COLOURS),
    CarModel("Maruti", "Swift", range(2007, 2012), (Fuel.PETROL, Fuel.DIESEL), 1030, HATCHBACK_COLOURS),
    CarModel("Tata", "Indica", range(2001, 2013), (Fuel.DIESEL,), 990, HATCHBACK_COLOURS),
    CarModel("Fiat", "Palio", range(2002, 2008), (Fuel.PETROL,), 1010, HATCHBACK_COLOURS),
    CarModel("Maruti", "Wagon R", range(2001, 2011), (Fuel.PETROL, Fuel.CNG), 840, TALL_HATCHBACK_COLOURS),
    CarModel("Hyundai", "Santro", range(1999, 2011), (Fuel.PETROL, Fuel.CNG), 850, TALL_HATCHBACK_COLOURS),
    CarModel("Hyundai", "i10", range(2008, 2011), (Fuel.PETROL,), 880, TALL_HATCHBACK_COLOURS),
    CarModel("Maruti", "Esteem", range(1997, 2008), (Fuel.PETROL, Fuel.CNG), 870, SALOON_COLOURS),
    CarModel("Honda", "City", range(1999, 2011), (Fuel.PETROL,), 1060, SALOON_COLOURS),
    CarModel("Hyundai", "Accent", range(2000, 2011), (Fuel.PETROL, Fuel.CNG), 1020, SALOON_COLOURS),
    CarModel("Ford", "Ikon", range(2000, 2010), (Fuel.PETROL, Fuel.DIESEL), 990, SALOON_COLOURS),
    CarModel("Tata", "Indigo", range(2004, 2014), (Fuel.DIESEL,), 1090, SALOON_COLOURS),
    CarModel("Premier", "Padmini", range(1982, 1995), (Fuel.PETROL,), 900, SALOON_COLOURS),
    CarModel("Mahindra", "Scorpio", range(2003, 2015), (Fuel.DIESEL,), 1850, SUV_COLOURS),
    CarModel("Mahindra", "Bolero", range(2002, 2015), (Fuel.DIESEL,), 1620, SUV_COLOURS),
    CarModel("Toyota", "Qualis", range(2000, 2005), (Fuel.DIESEL,), 1520, SUV_COLOURS),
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
        colour=random.choice(model.colours),
        weight_kg=model.weight_kg - random.randrange(0, 60, 5),
        registration_number=generate_identifier(random, pattern),
    )
