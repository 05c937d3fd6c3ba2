from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from yaylov.accounts.dependencies import CurrentProfile
from yaylov.core.dependencies import NowDep, SessionDep
from yaylov.core.pagination import PageParamsDep
from yaylov.core.schemas import Region
from yaylov.market import conversations, products, search, sellers
from yaylov.market.models import ProductCategory, Seller
from yaylov.market.schemas import (
    MarketConversationResponse,
    ProductCreate,
    ProductPage,
    ProductResponse,
    ProductSort,
    ProductSummaryPage,
    ProductUpdate,
    SellerResponse,
    SellerState,
    SellerUpdate,
)

seller_router = APIRouter(prefix="/seller", tags=["seller"])
product_router = APIRouter(tags=["products"])


@seller_router.get("")
async def get_seller(session: SessionDep, profile: CurrentProfile) -> SellerState:
    return SellerState(seller=await session.get(Seller, profile.id))


@seller_router.put("")
async def save_seller(
    body: SellerUpdate, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> SellerResponse:
    """Creates or replaces the seller profile. A changed licenceNumber awaits a new review."""
    return SellerResponse.model_validate(await sellers.save_seller(session, profile, body, now))


@product_router.get("/seller/products")
async def list_own_products(
    session: SessionDep, profile: CurrentProfile, params: PageParamsDep
) -> ProductPage:
    return await products.list_own_products(session, profile.id, params)


async def get_product_query(
    search_text: Annotated[str, Query(alias="search", max_length=100)] = "",
    category: ProductCategory | None = None,
    region: Region | None = None,
    sort: ProductSort = ProductSort.NEWEST,
) -> search.ProductQuery:
    return search.ProductQuery(search_text, category, region, sort)


@product_router.get("/products")
async def search_products(
    query: Annotated[search.ProductQuery, Depends(get_product_query)],
    session: SessionDep,
    params: PageParamsDep,
) -> ProductSummaryPage:
    return await search.search_products(session, query, params)


@product_router.post("/products", status_code=201)
async def create_product(
    body: ProductCreate, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> ProductResponse:
    return await products.create_product(session, profile, body, now)


@product_router.get("/products/{id}")
async def get_product(id: UUID, session: SessionDep, profile: CurrentProfile) -> ProductResponse:
    return await products.get_visible_product(session, id, profile.id)


@product_router.patch("/products/{id}")
async def update_product(
    id: UUID, body: ProductUpdate, session: SessionDep, profile: CurrentProfile
) -> ProductResponse:
    return await products.update_product(session, id, profile.id, body)


@product_router.delete("/products/{id}", status_code=204)
async def delete_product(id: UUID, session: SessionDep, profile: CurrentProfile) -> None:
    await products.delete_product(session, id, profile.id)


@product_router.post("/products/{id}/conversation")
async def open_product_conversation(
    id: UUID, session: SessionDep, profile: CurrentProfile, now: NowDep
) -> MarketConversationResponse:
    return await conversations.open_product_conversation(session, id, profile.id, now)
