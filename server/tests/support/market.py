"""Builds sellers, products and orders through the API."""

from uuid import uuid4

from yaylov.market.administration import review_licence

SHOP = {
    "shopName": "Baraka yem",
    "phone": "+998901112233",
    "region": "UZ-SA",
    "pickupAddress": "Samarqand, Dahbed koʻchasi 12",
}
PRICE_UZS = 45_000


async def save_seller(client, **fields):
    return (await client.put("/seller", json=SHOP | fields)).raise_for_status().json()


async def review_seller_licence(context, client, licence_number="L-1", rejection_reason=None):
    async with context.begin_session() as session:
        await review_licence(
            session,
            client.profile_id,
            licence_number=licence_number,
            rejection_reason=rejection_reason,
            now=client.clock.now(),
        )


def build_product(**fields):
    defaults = {"category": "feed", "title": "Beda pichani", "stock": 10, "unit": "bale"}
    return {"id": str(uuid4()), "priceUzs": PRICE_UZS, **defaults, **fields}


async def create_product(client, **fields):
    return (await client.post("/products", json=build_product(**fields))).raise_for_status().json()


async def edit_product(client, product, **fields):
    return await client.patch(f"/products/{product['id']}", json=fields)


async def get_stock(client, product):
    return (await client.get(f"/products/{product['id']}")).json()["stock"]


async def search_titles(client, **params):
    response = (await client.get("/products", params=params)).raise_for_status()
    return [item["title"] for item in response.json()["items"]]


def build_order(product, **fields):
    defaults = {"qty": 2, "expectedPriceUzs": product["priceUzs"], "delivery": "pickup"}
    return {"id": str(uuid4()), "productId": product["id"], **defaults, **fields}


async def post_order(client, product, **fields):
    return await client.post("/orders", json=build_order(product, **fields))


async def place_order(client, product, **fields):
    return (await post_order(client, product, **fields)).raise_for_status().json()


async def post_action(client, order, action):
    body = {"reason": "Tugab qoldi"} if action == "decline" else None
    return await client.post(f"/orders/{order['id']}/{action}", json=body)


async def get_order(client, order):
    return (await client.get(f"/orders/{order['id']}")).raise_for_status().json()
