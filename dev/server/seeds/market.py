"""Shops, products and orders, written through the market's own services."""

from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.server.seeds.accounts import build_profile
from dev.server.seeds.daytime import add_daytime
from dev.server.seeds.ids import get_profile_id, get_seed_id
from dev.server.seeds.market_catalog import PRODUCTS, SHOPS, SeedShop
from yaylov.accounts.models import Profile
from yaylov.core.context import AppContext
from yaylov.market import administration, orders, products, sellers
from yaylov.market.models import DeliveryMethod, OrderAction, Product
from yaylov.market.order_states import TRANSITIONS, OrderRole
from yaylov.market.schemas import OrderCreate, ProductCreate, SellerUpdate
from yaylov.notifications.service import mark_all_read

FARMER_1_ADDRESS = "Tayloq tumani, Bogʻizagʻon qishlogʻi, guzar yonida"
FARMER_2_ADDRESS = "Kitob tumani, Sevaz qishlogʻi, maktab yonida"
DECLINE_REASON = "Manzil juda uzoq"
ACTION_DELAYS = {
    OrderAction.ACCEPT: timedelta(minutes=42),
    OrderAction.DECLINE: timedelta(hours=1, minutes=18),
    OrderAction.CANCEL: timedelta(minutes=26),
    OrderAction.SHIP: timedelta(hours=9, minutes=35),
    OrderAction.RECEIVE: timedelta(hours=5, minutes=9),
}

# buyer, product title, qty, delivery address, age in daytime hours, actions
ORDERS = [
    ("farmer-1", "Tuz yalama, 5 kg", 4, None, 200.6, "accept ship receive"),
    ("farmer-1", "Bugʻdoy somoni", 50, FARMER_1_ADDRESS, 149.3, "decline"),
    ("farmer-2", "Sut bidoni, 40 litr", 1, None, 100.9, "cancel"),
    ("farmer-1", "Kunjara", 200, FARMER_1_ADDRESS, 19.2, "accept ship"),
    ("farmer-1", "Omuxta yem, sogʻin sigir uchun", 3, None, 9.7, "accept"),
    ("farmer-2", "Beda pichani", 20, FARMER_2_ADDRESS, 2.3, ""),
    ("farmer-1", "Ivermektin 1%", 2, None, 0.6, ""),
]


async def create_shop(session: AsyncSession, shop: SeedShop, now: datetime) -> None:
    profile_id = get_profile_id(shop.subject)
    profile = await session.get(Profile, profile_id) or build_profile(
        shop.subject,
        name=shop.owner_name,
        phone=shop.phone,
        region=shop.region,
        created_at=now,
    )
    session.add(profile)
    await session.flush()
    await sellers.save_seller(session, profile, SellerUpdate.model_validate(shop), now)
    if shop.licence_number and shop.is_approved:
        await administration.review_licence(
            session, profile_id, licence_number=shop.licence_number, rejection_reason=None, now=now
        )
        await mark_all_read(session, profile_id)


async def create_orders(session: AsyncSession, now: datetime) -> None:
    for buyer, title, qty, address, age_hours, actions in ORDERS:
        buyer_id, time = get_profile_id(buyer), add_daytime(now, -timedelta(hours=age_hours))
        product = await session.get_one(Product, get_seed_id("product", title))
        content = OrderCreate(
            id=get_seed_id("order", buyer, title),
            product_id=product.id,
            qty=qty,
            expected_price_uzs=product.price_uzs,
            delivery=DeliveryMethod.DELIVERY if address else DeliveryMethod.PICKUP,
            address=address,
        )
        await orders.place_order(session, buyer_id, content, time)
        for action in map(OrderAction, actions.split()):
            time = add_daytime(time, ACTION_DELAYS[action])
            actor_id = (
                buyer_id if TRANSITIONS[action].role is OrderRole.BUYER else product.seller_id
            )
            reason = DECLINE_REASON if action is OrderAction.DECLINE else None
            await orders.perform_action(
                session, content.id, actor_id, action, time, decline_reason=reason
            )
        if actions:
            for party_id in (buyer_id, product.seller_id):
                await mark_all_read(session, party_id, subject_id=content.id)


async def seed_market(session: AsyncSession, context: AppContext) -> None:
    now = context.services.clock.now()
    for shop in SHOPS:
        await create_shop(session, shop, now - timedelta(days=60))
    delivery_terms = {shop.subject: shop.delivery_terms for shop in SHOPS}
    for index, (subject, category, title, price_uzs, unit, stock, text) in enumerate(PRODUCTS):
        content = ProductCreate(
            id=get_seed_id("product", title),
            category=category,
            title=title,
            price_uzs=price_uzs,
            unit=unit,
            stock=stock,
            description=text,
            has_delivery=delivery_terms[subject] is not None,
            delivery_terms=delivery_terms[subject],
        )
        profile = await session.get_one(Profile, get_profile_id(subject))
        await products.create_product(session, profile, content, now - timedelta(days=20 + index))
    await create_orders(session, now)
