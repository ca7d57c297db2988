"""The words of which headers consist. `headers.py` matches them in any order and combination."""

from typing import NamedTuple

from scrapline.intake.schemas import ImportField

FILLER_WORDS = (
    "1 and data enter field inr is main of or please primary rs s the value what your ka आपका आपकी का की के"
)

SYNONYMS = {
    "2": "2nd second",
    "address": "add addr पता",
    "alternate": "additional alt alternative other secondary दूसरा वैकल्पिक",
    "amount": "amt रकम राशि",
    "area": "colony locality mohalla sector इलाका मोहल्ला",
    "category": "class श्रेणी",
    "city": "town शहर",
    "company": "कंपनी कम्पनी",
    "contact": "संपर्क सम्पर्क",
    "created": "added create createdate creation submission submitted timestamp",
    "customer": "client cust party seller sender ग्राहक पार्टी",
    "date": "dated dt तारीख तारीख़ तिथि दिनांक",
    "district": "dist distt जिला ज़िला",
    "first": "fname given",
    "fuel": "ईंधन फ्यूल फ़्यूल",
    "house": "building flat plot",
    "inquiry": "enq enquiry query",
    "last": "family",
    "location": "place स्थान",
    "make": "brand maker manufacturer निर्माता मेक",
    "manufacture": "manufactured manufacturing mfd mfg निर्माण",
    "mobile": "cell mo mob मो मोबाइल मोबाईल",
    "model": "माडल मॉडल",
    "name": "naam नाम",
    "note": "comment description message remark टिप्पणी नोट रिमार्क विवरण",
    "number": "no num नं नंबर नम्बर संख्या",
    "owner": "मालिक",
    "phone": "landline ph tel telephone दूरभाष फोन फ़ोन",
    "pin": "postal postcode zip पिन",
    "code": "कोड",
    "price": "कीमत क़ीमत दाम",
    "quote": "offer offered quotation quoted",
    "rate": "भाव रेट",
    "registration": "reg regd regn पंजीकरण रजिस्ट्रेशन",
    "source": "सोर्स स्रोत",
    "state": "province राज्य",
    "status": "disposition stage स्टेटस स्थिति",
    "surname": "lname उपनाम",
    "telecaller": "executive incharge salesman staff इंचार्ज",
    "type": "प्रकार",
    "vehicle": "bike car gaadi gadi veh गाडी गाड़ी वाहन",
    "village": "गाँव गांव",
    "year": "yom yr वर्ष साल",
}


class FieldHeaders(NamedTuple):
    # The field joins one column for each part, in this order. A part lists its phrases, the best first.
    # A phrase that ends in "?" has other meanings, so it matches only if the column's cells confirm it.
    parts: list[str]
    # A header may have these words besides its phrase. Any other word leaves it unmatched.
    qualifiers: str


FIELD_HEADERS = {
    ImportField.CUSTOMER_NAME: FieldHeaders(
        [
            "first, customer name, name, customer, contact, vehicle owner, owner",
            "middle name",
            "last name, surname",
        ],
        qualifiers="contact customer full lead name person",
    ),
    ImportField.PHONE: FieldHeaders(
        [
            "mobile, phone, contact number, contact?, whatsapp number, whatsapp?, number?",
            "alternate mobile, alternate phone, alternate number, alternate contact?,"
            "mobile 2, phone 2, contact 2?, mobile 3, phone 3",
        ],
        qualifiers="business contact customer home lead mobile number office owner person phone user"
        " whatsapp work",
    ),
    ImportField.REGISTRATION_NUMBER: FieldHeaders(
        ["registration, vehicle number, rc number, plate, vehicle?, number?"],
        qualifiers="licence license mark number registration vehicle",
    ),
    ImportField.CATEGORY: FieldHeaders(
        ["vehicle category, vehicle type, category?, type?, vehicle?"], qualifiers=""
    ),
    ImportField.MAKE: FieldHeaders(["make, vehicle company"], qualifiers="company name vehicle"),
    ImportField.MODEL: FieldHeaders(
        ["model, make model, vehicle name, vehicle"], qualifiers="detail name variant vehicle"
    ),
    # In Indian registers, "Model" often means the year.
    ImportField.YEAR: FieldHeaders(
        ["model year, make year, year, manufacture date, manufacture?, model?, make?, registration year"],
        qualifiers="manufacture month vehicle",
    ),
    ImportField.FUEL: FieldHeaders(["fuel, type?"], qualifiers="type used vehicle"),
    ImportField.QUOTED_PRICE_PAISE: FieldHeaders(
        ["quote, price, rate?, amount?"], qualifiers="amount given our price rate scrap"
    ),
    ImportField.SOURCE: FieldHeaders(["source"], qualifiers="inquiry lead original"),
    ImportField.INQUIRY_DATE: FieldHeaders(
        ["inquiry date, inquiry time, created, date"],
        qualifiers="at date entry inquiry lead on person received time",
    ),
    ImportField.STATUS: FieldHeaders(["status, call status"], qualifiers="current deal inquiry lead"),
    ImportField.OWNER: FieldHeaders(
        [
            "lead owner, contact owner, deal owner, person owner, sales owner, assigned, sales person,"
            "telecaller, handled by, attended by"
        ],
        qualifiers="email name sales to user",
    ),
    ImportField.ADDRESS: FieldHeaders(
        [
            "house",
            "address, location",
            "street",
            "address 2, street 2",
            "address 3",
            "landmark",
            "area",
            "village",
            "city",
            "district",
            "state",
            "pin, post code",
        ],
        qualifiers="address billing business code customer formatted full home line mailing name number"
        " pickup region",
    ),
    ImportField.NOTES: FieldHeaders(["note"], qualifiers="2 alternate any customer inquiry lead"),
}
