"""Invented shops and products."""

from dataclasses import dataclass

from yaylov.core.schemas import Region
from yaylov.market.models import ProductCategory, ProductUnit


@dataclass(frozen=True)
class SeedShop:
    subject: str
    owner_name: str
    shop_name: str
    phone: str
    region: Region
    pickup_address: str
    delivery_terms: str | None
    licence_number: str | None = None
    is_approved: bool = False


SHOPS = [
    SeedShop(
        "seller-1",
        "Sardor Toshmatov",
        "Baraka agro",
        "+998901110003",
        Region.SAMARKAND,
        "Samarqand, Dahbed koʻchasi 12",
        "Viloyat boʻylab 1–2 kunda. 20 km gacha bepul.",
        "VF-2024-0417",
        is_approved=True,
    ),
    SeedShop(
        "seller-2",
        "Bahrom Qodirov",
        "Jizzax don savdo",
        "+998935124870",
        Region.JIZZAKH,
        "Jizzax, Sanoat koʻchasi 3",
        "200 kg dan boshlab. Yoʻl haqi kelishiladi.",
        "VF-2026-1182",
    ),
    SeedShop(
        "seller-3",
        "Ольга Пак",
        "Зооветснаб",
        "+998977403316",
        Region.TASHKENT_CITY,
        "Ташкент, Чиланзар, ул. Катартал, 28",
        "Почтой по Узбекистану за 2–3 дня.",
        "VF-2023-0095",
        is_approved=True,
    ),
    SeedShop(
        "seller-4",
        "Jasur Hamroyev",
        "Chorva jihozlari",
        "+998916482059",
        Region.BUKHARA,
        "Gʻijduvon, markaziy bozor, 41-doʻkon",
        None,
    ),
]

FEED, MEDICINE, EQUIPMENT = ProductCategory
KG, SACK, BALE, TONNE, LITRE, PIECE = ProductUnit

# seller, category, title, price in UZS, unit, stock, description; newest first
PRODUCTS = [
    (
        "seller-1",
        FEED,
        "Beda pichani",
        45_000,
        BALE,
        340,
        "Ikkinchi oʻrim, ayvonda saqlangan. Bir toyi 18–20 kg.",
    ),
    ("seller-2", FEED, "Arpa", 3_800, KG, 12_000, "Bu yilgi hosil, tozalangan va quruq."),
    (
        "seller-1",
        MEDICINE,
        "Ivermektin 1%",
        62_000,
        PIECE,
        48,
        "50 ml flakon. Yorliqqa qarab ishlating.",
    ),
    ("seller-4", EQUIPMENT, "Sogʻish chelagi", 140_000, PIECE, 3, "Zanglamas poʻlat, 12 litr."),
    ("seller-1", FEED, "Omuxta yem, sogʻin sigir uchun", 215_000, SACK, 60, "Granula, 50 kg qop."),
    (
        "seller-3",
        MEDICINE,
        "Окситетрациклин 20%, 100 мл",
        78_000,
        PIECE,
        25,
        "Раствор для инъекций.",
    ),
    ("seller-2", FEED, "Kunjara", 4_600, KG, 5_000, "Paxta kunjarasi, qoplangan."),
    (
        "seller-4",
        EQUIPMENT,
        "Qoʻy qirqish mashinkasi",
        1_250_000,
        PIECE,
        6,
        "Zaxira pichogʻi bilan.",
    ),
    ("seller-2", FEED, "Bugʻdoy somoni", 18_000, BALE, 900, "Presslangan, bir toyi 12–14 kg."),
    ("seller-3", EQUIPMENT, "Бирки ушные, жёлтые", 2_500, PIECE, 2_000, "С номерами от 0001."),
    ("seller-1", FEED, "Tuz yalama, 5 kg", 28_000, PIECE, 80, "Qoramol, qoʻy va echki uchun."),
    ("seller-2", FEED, "Makkajoʻxori silosi", 650_000, TONNE, 40, "Oʻradan ortib beramiz."),
    ("seller-3", MEDICINE, "Альбендазол 10%", 95_000, LITRE, 0, "Суспензия."),
    (
        "seller-1",
        EQUIPMENT,
        "Sut bidoni, 40 litr",
        520_000,
        PIECE,
        9,
        "Alyuminiy, qopqogʻi qulfli.",
    ),
    ("seller-2", FEED, "Bugʻdoy kepagi", 85_000, SACK, 150, "25 kg qop."),
    (
        "seller-3",
        EQUIPMENT,
        "Доильный аппарат на одну корову",
        4_900_000,
        PIECE,
        4,
        "Гарантия 1 год.",
    ),
    (
        "seller-1",
        FEED,
        "Qoʻy uchun boʻrdoqi yemi",
        190_000,
        SACK,
        35,
        "Arpa, kepak va kunjara, 50 kg.",
    ),
    ("seller-4", EQUIPMENT, "Buzoq emizgichi", 55_000, PIECE, 30, "2 litr, soʻrgʻichi bilan."),
]
