"""Invented customers."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import product
from random import Random

from scrapline.models import Locality

# Given names combine only with the family names of the same row.
NAME_GROUPS = [
    (
        "Rajesh Sunita Amit Pooja Sanjay Meena Rohit Anjali Ashok Rekha Nitin Shalini Vinod Ritu Gaurav Alka",
        "Sharma Gupta Malhotra Yadav Chauhan Bansal Arora Saxena Jain Tyagi Rawat Khanna Mishra Dahiya Goel",
    ),
    ("Harpreet Gurmeet Jaswinder Manjit Simran Baljeet", "Sandhu Gill Bedi Ahluwalia Sodhi"),
    ("Farhan Shabnam Arif Nasreen Salim Zoya", "Qureshi Ansari Siddiqui Saifi Rizvi"),
    ("Lakshmi Karthik Revathi Ganesh", "Iyer Pillai Krishnan"),
    ("Subhash Moumita Arnab", "Banerjee Ghosh Dutta"),
]
LAYOUT_TEST_NAMES = [
    "सीता देवी",
    "Venkata Satyanarayana Subramaniam Chakravarthy",
    "रामप्रसाद यादव",
    "Col. Raghuvendra Pratap Singh Shekhawat (Retd.)",
    "मोहम्मद इरफ़ान",
    "Shree Siddhivinayak Tours and Travels Private Limited",
    "कृष्ण कुमार त्रिपाठी",
    "उर्मिला श्रीवास्तव",
]
STREET_TEMPLATES = [
    "{block}-{house}, Main Road",
    "House {house}, Gali No. {lane}",
    "Flat {house}, Pocket {block}, DDA Flats",
    "{house}/{lane}, near Shiv Mandir",
    "Plot {house}, Block {block}, opposite the water tank",
    "{block}-{house}, Gulmohar Apartments, Gate {lane}",
]
REPEAT_CUSTOMER_INTERVAL = 35


@dataclass(frozen=True)
class CustomerProfile:
    name: str
    phone: str
    street: str
    locality: Locality


def generate_names(random: Random) -> list[str]:
    names = [
        f"{given_name} {family_name}"
        for given_names, family_names in NAME_GROUPS
        for given_name, family_name in product(given_names.split(), family_names.split())
    ]
    random.shuffle(names)
    # Quadratic spacing includes some in the open leads, which are seeded first and listed first.
    for index, name in enumerate(LAYOUT_TEST_NAMES):
        names.insert(3 * index**2 + 1, name)
    return names


def generate_customers(random: Random, localities: list[Locality]) -> Iterator[CustomerProfile]:
    """Yield the customer of each lead in turn. A customer with two leads is yielded twice."""
    for index, name in enumerate(generate_names(random), start=1):
        street = random.choice(STREET_TEMPLATES).format(
            block=random.choice("ABCDEFG"), house=random.randint(2, 480), lane=random.randint(1, 9)
        )
        phone = f"{random.choice([98, 99, 93, 88, 70])}{random.randrange(10**7, 10**8)}"
        customer = CustomerProfile(name, phone, street, random.choice(localities))
        yield customer
        if index % REPEAT_CUSTOMER_INTERVAL == 0:
            yield customer
