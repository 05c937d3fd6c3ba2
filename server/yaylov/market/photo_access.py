from sqlmodel import col, exists, select
from sqlmodel.ext.asyncio.session import AsyncSession

from yaylov.accounts.models import Profile
from yaylov.market.models import IS_ON_SALE, Order, Product
from yaylov.photos.models import Photo


async def can_view_product_photo(session: AsyncSession, photo: Photo, viewer: Profile) -> bool:
    """Everyone sees a listed product's photo, an admin any product's, and a buyer their order's."""
    is_on_product = exists().where(
        col(Product.photo_id) == photo.id,
        col(Product.seller_id) == photo.owner_id,
        IS_ON_SALE | viewer.is_admin,
    )
    is_on_order = exists().where(
        col(Order.photo_id) == photo.id,
        col(Order.seller_id) == photo.owner_id,
        col(Order.buyer_id) == viewer.id,
    )
    return (await session.exec(select(is_on_product | is_on_order))).one()
